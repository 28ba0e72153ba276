import type { StepSource } from '../domain/steps/dailySteps';

/** The source that can be read, or the reason why there is none. */
export type StepAccess = StepSource | 'undetermined' | 'denied' | 'unavailable';

export interface StepCounter {
  /** Never prompts. */
  getAccess: () => Promise<StepAccess>;
  requestPermission: () => Promise<void>;
  /**
   * Reads the `history` source between two times in epoch milliseconds. Resolves to null when the
   * count cannot be read; never prompts or rejects.
   */
  countSteps: (startTime: number, endTime: number) => Promise<number | null>;
  /**
   * The `live` source: calls `listener` with the steps taken since its previous call, while the app
   * is in the foreground. Returns the unsubscribe function.
   */
  subscribeToSteps: (listener: (stepCount: number) => void) => () => void;
  /** Opens the next step towards reading Health Connect. Null on iOS. */
  setUpHealthConnect: (() => Promise<void>) | null;
}
