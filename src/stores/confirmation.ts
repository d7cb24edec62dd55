import { create } from 'zustand';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: ConfirmationRequest | null;
  answerRequest: (isConfirmed: boolean) => void;
}

export const useConfirmation = create<ConfirmationState>(() => ({
  request: null,
  answerRequest: () => undefined,
}));

/** Shows the confirmation dialog and resolves with the user's answer. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    useConfirmation.getState().answerRequest(false);
    useConfirmation.setState({
      request,
      answerRequest(isConfirmed) {
        useConfirmation.setState({ request: null });
        resolve(isConfirmed);
      },
    });
  });
}
