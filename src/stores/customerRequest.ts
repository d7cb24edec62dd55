import { create } from 'zustand';

interface CustomerRequest {
  selectedId?: string;
  answer: (customerId: string | null) => void;
}

export const useCustomerRequest = create<{ request: CustomerRequest | null }>(() => ({
  request: null,
}));

/** Shows the customer picker and resolves with the chosen id, or null when the user closes it. */
export function requestCustomer(selectedId?: string): Promise<string | null> {
  return new Promise((resolve) => {
    function answer(customerId: string | null) {
      useCustomerRequest.setState({ request: null });
      resolve(customerId);
    }
    useCustomerRequest.getState().request?.answer(null);
    useCustomerRequest.setState({ request: { selectedId, answer } });
  });
}
