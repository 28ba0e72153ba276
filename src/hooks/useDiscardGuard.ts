import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { requestConfirmation } from '../stores/confirmationStore';

/**
 * Asks for confirmation before the screen is left while `hasUnsavedChanges`. Returns the function
 * to call after a save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableGuard(): void {
    isDisabledRef.current = true;
  };
}
