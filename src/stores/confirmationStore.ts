import { createStore } from './createStore';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  submitAnswer: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = createStore<{ request: ConfirmationRequest | null }>({
  request: null,
});

/** Shows the confirmation dialog, cancelling any open one. Resolves to the user's answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  useConfirmationStore.getState().request?.submitAnswer(false);
  return new Promise((resolve) => {
    function submitAnswer(isConfirmed: boolean): void {
      useConfirmationStore.setState({ request: null });
      resolve(isConfirmed);
    }
    useConfirmationStore.setState({ request: { ...options, submitAnswer } });
  });
}
