export interface OperatingSystem {
  /** Calls `listener` whenever the app becomes active. Returns the unsubscribe function. */
  subscribeToForeground: (listener: () => void) => () => void;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
