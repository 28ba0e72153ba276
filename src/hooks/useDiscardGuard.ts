import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { requestConfirmation } from '../stores/confirmationStore';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks for confirmation before the screen is left while `hasUnsavedChanges`. Returns the function
 * to call after a save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function disableGuard(): void {
    isDisabledRef.current = true;
  };
}
