/**
 * Receives a fraction in [0, 1] after each chunk. The operation waits for the result, so a listener
 * can let a frame render, or reject to cancel the operation with nothing changed.
 */
export type ProgressListener = (fraction: number) => Promise<void> | void;
