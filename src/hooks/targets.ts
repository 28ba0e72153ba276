import type { Nutrients } from '../domain/nutrition/nutrients';
import { updateTargets } from '../usecases/profile/updateTargets';
import { useWrite, type Write } from './useWrite';

export function useUpdateTargets(): Write<Nutrients | null> {
  return useWrite(updateTargets, ['profile', 'daySummaries']);
}
