import type { ReactNode } from 'react';
import { QuickAddEditor } from '../../components/food/QuickAddEditor';
import { useLogSnapshots } from '../../hooks/diary';
import { useFinishLogging } from '../../hooks/useFinishLogging';
import { useSlotRollover } from '../../hooks/useSlotRollover';
import type { ScreenProps } from '../../navigation/routeParams';

export function QuickAddScreen({ navigation, route }: ScreenProps<'QuickAdd'>): ReactNode {
  const { slot, initialKcal, initialName } = route.params;
  useSlotRollover(slot, (currentSlot) => navigation.setParams({ slot: currentSlot }));
  const logSnapshots = useLogSnapshots();
  const finishLogging = useFinishLogging();
  return (
    <QuickAddEditor
      title="Quick add"
      slot={slot}
      initialValues={{ kcal: initialKcal, foodName: initialName }}
      onSave={(snapshot, schedule) => logSnapshots({ ...schedule, snapshots: [snapshot] })}
      onSaved={finishLogging}
    />
  );
}
