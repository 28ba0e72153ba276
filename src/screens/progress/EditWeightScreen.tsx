import type { ReactNode } from 'react';
import { WeightForm } from '../../components/progress/form/WeightForm';
import type { ScreenProps } from '../../navigation/routeParams';

export function EditWeightScreen({ route }: ScreenProps<'EditWeight'>): ReactNode {
  return <WeightForm title="Edit weight" editedEntry={route.params.entry} />;
}
