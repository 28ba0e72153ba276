import type { ReactNode } from 'react';
import { QuickAddEditor } from '../../components/food/QuickAddEditor';
import { useReturnToDiary } from '../../components/food/useReturnToDiary';
import { useLogSnapshots } from '../../hooks/diary';
import { useSlotRollover } from '../../hooks/useSlotRollover';
import type { ScreenProps } from '../../navigation/routeParams';

export function QuickAddScreen({ navigation, route }: ScreenProps<'QuickAdd'>): ReactNode {
  const { slot, initialKcal } = route.params;
  useSlotRollover(slot, (currentSlot) => navigation.setParams({ slot: currentSlot }));
  const logSnapshots = useLogSnapshots();
  const returnToDiary = useReturnToDiary();
  return (
    <QuickAddEditor
      title="Quick add"
      slot={slot}
      initialKcal={initialKcal}
      onSave={(snapshot, schedule) => logSnapshots({ ...schedule, snapshots: [snapshot] })}
      onSaved={returnToDiary}
    />
  );
}
