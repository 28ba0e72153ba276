/** A cache of whether the profile row exists, readable before the database is open. */
export interface OnboardingFlag {
  readValue: () => Promise<boolean>;
  writeValue: (isComplete: boolean) => Promise<void>;
}
