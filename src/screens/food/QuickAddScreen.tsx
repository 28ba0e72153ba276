import type { ReactNode } from 'react';
import { QuickAddEditor } from '../../components/food/QuickAddEditor';
import { useReturnToDiary } from '../../components/food/useReturnToDiary';
import { useLogSnapshots } from '../../hooks/diary';
import type { ScreenProps } from '../../navigation/routeParams';

export function QuickAddScreen({ route }: ScreenProps<'QuickAdd'>): ReactNode {
  const logSnapshots = useLogSnapshots();
  const returnToDiary = useReturnToDiary();
  return (
    <QuickAddEditor
      title="Quick add"
      slot={route.params.slot}
      initialKcal={route.params.initialKcal}
      onSave={(snapshot, schedule) => logSnapshots({ ...schedule, snapshots: [snapshot] })}
      onSaved={returnToDiary}
    />
  );
}
