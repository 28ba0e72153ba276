import type { Activity } from '../domain/tracking/activity';
import { useStackNavigation } from '../navigation/stack';
import { requestConfirmation } from '../stores/confirmationStore';
import { useDiscardActivity } from './activities';
import { useFormatter } from './useFormatter';

/** Returns the function that deletes an activity after confirmation, and closes its screen. */
export function useRemoveActivity(): (activity: Activity) => Promise<void> {
  const navigation = useStackNavigation();
  const { formatNumber } = useFormatter();
  const discardActivity = useDiscardActivity();
  return async ({ id, type, state, kcal }) => {
    const isSaved = state === 'saved';
    const confirmLabel = isSaved ? 'Delete' : 'Discard';
    const isConfirmed = await requestConfirmation({
      title: `${confirmLabel} this ${type}?`,
      message: isSaved
        ? `Its route is deleted for good, and its ${formatNumber(kcal)}\u00A0kcal come off that day.`
        : 'Its route and time are deleted for good.',
      confirmLabel,
      isDestructive: true,
    });
    if (isConfirmed && (await discardActivity(id)).isSuccess) navigation.goBack();
  };
}
