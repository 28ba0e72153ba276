import type { ReactNode } from 'react';
import { WeightForm } from '../../components/progress/form/WeightForm';
import type { ScreenProps } from '../../navigation/routeParams';

export function AddWeightScreen({ route }: ScreenProps<'AddWeight'>): ReactNode {
  return <WeightForm title="Add weight" defaultDate={route.params?.date} />;
}
