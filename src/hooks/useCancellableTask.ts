import { useEffect, useRef, useState } from 'react';
import type { ProgressListener } from '../usecases/backup/progressListener';

/** A timer waits for the next frame on a phone, so yielding after every chunk would be slow. */
const YIELD_INTERVAL_MS = 80;

type TaskResult<Output> =
  | { status: 'success'; data: Output }
  | { status: 'error'; error: unknown }
  | { status: 'cancelled' };

interface CancellableTask {
  /** A whole number while a task runs, which limits it to 100 renders. Otherwise null. */
  percentage: number | null;
  runTask: <Output>(
    operation: (onProgress: ProgressListener) => Promise<Output>,
  ) => Promise<TaskResult<Output>>;
  cancelTask: () => void;
}

/** Runs one long operation at a time while the screen stays responsive. Unmounting cancels it. */
export function useCancellableTask(): CancellableTask {
  const [percentage, setPercentage] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask<Output>(
    operation: (onProgress: ProgressListener) => Promise<Output>,
  ): Promise<TaskResult<Output>> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let lastYieldTime = performance.now();

    async function reportProgress(fraction: number): Promise<void> {
      if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
        setPercentage(Math.floor(fraction * 100));
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYieldTime = performance.now();
      }
      // React Native's AbortSignal has no throwIfAborted.
      if (signal.aborted) throw new Error('Task was cancelled');
    }

    setPercentage(0);
    const result = await operation(reportProgress).then<TaskResult<Output>, TaskResult<Output>>(
      (data) => ({ status: 'success', data }),
      (error: unknown) => (signal.aborted ? { status: 'cancelled' } : { status: 'error', error }),
    );
    setPercentage(null);
    return result;
  }

  return { percentage, runTask, cancelTask: () => controllerRef.current?.abort() };
}
