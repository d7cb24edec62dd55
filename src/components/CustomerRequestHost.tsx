import { useCustomerRequest } from '@/stores/customerRequest';

import { CustomerPicker } from './CustomerPicker';

/** Displays the request of `requestCustomer`. */
export function CustomerRequestHost() {
  const { request } = useCustomerRequest();
  if (!request) return null;
  return (
    <CustomerPicker
      selectedId={request.selectedId}
      onSelect={(customer) => request.answer(customer.id)}
      onClose={() => request.answer(null)}
    />
  );
}
