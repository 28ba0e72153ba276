import { useQueryClient } from '@tanstack/react-query';
import type { Services } from '../services/services';
import { showToast } from '../stores/toastStore';
import { refreshResources, type Resource } from './queryClient';
import { useServices } from './useServices';

export type WriteResult<Output> = { isSuccess: true; data: Output } | { isSuccess: false };
export type Write<Input, Output = void> = (input: Input) => Promise<WriteResult<Output>>;

/**
 * Wraps a write for use in an event handler. The returned function never rejects: it resolves once
 * the mounted queries of `changedResources` are current, or shows the failure in a toast.
 */
export function useWrite<Input = void, Output = void>(
  operation: (services: Services, input: Input) => Promise<Output>,
  changedResources: readonly Resource[],
): Write<Input, Output> {
  const services = useServices();
  const queryClient = useQueryClient();

  return async (input) => {
    try {
      const data = await operation(services, input);
      await refreshResources(queryClient, changedResources);
      return { isSuccess: true, data };
    } catch (error) {
      console.error(`Write to ${changedResources.join(', ')} failed`, error);
      showToast({ message: 'That didn’t save. Please try again.' });
      return { isSuccess: false };
    }
  };
}
