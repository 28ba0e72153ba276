import type { ReactNode } from 'react';
import { WeightForm } from '../../components/progress/form/WeightForm';

export function AddWeightScreen(): ReactNode {
  return <WeightForm title="Add weight" />;
}
