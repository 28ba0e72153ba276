import { createFoodSource } from '../../services/search/createFoodSource';
import type { Services } from '../../services/services';

export const IMPORT_TIMEOUT_MS = 60_000;
export const SEARCH_TIMEOUT_MS = 4000;

export type SearchServices = Pick<Services, 'database' | 'foodSource'>;

export interface SourceStatus {
  /** True when the food source failed, and the result comes from the user's database alone. */
  isSourceUnavailable: boolean;
}

function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`FoodSource did not respond within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}

/**
 * Runs `operation` on the food source, or on the own foods alone when the source rejects or times
 * out. `SEARCH_TIMEOUT_MS` starts after the catalog import. Rejects without running `operation`
 * when `signal` aborts first, so the keystrokes typed during the import do not delay the last one.
 */
export async function readFoodSource<Result extends object>(
  { database, foodSource }: SearchServices,
  operation: (availableServices: SearchServices) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result & SourceStatus> {
  try {
    await applyTimeout(foodSource.waitUntilReady(), IMPORT_TIMEOUT_MS);
    if (signal?.aborted) throw new Error('signal was aborted before operation started');
    const result = await applyTimeout(operation({ database, foodSource }), SEARCH_TIMEOUT_MS);
    return { ...result, isSourceUnavailable: false };
  } catch (error) {
    if (signal?.aborted) throw error;
    console.warn('FoodSource failed; reading own foods only', error);
    const result = await operation({ database, foodSource: createFoodSource(database) });
    return { ...result, isSourceUnavailable: true };
  }
}
