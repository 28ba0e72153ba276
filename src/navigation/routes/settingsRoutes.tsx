export type SettingsParams = {
  Settings: undefined;
  EditGoalWeight: undefined;
  Restore: undefined;
};

export const settingsRoutes = <></>;

/** Registered before onboarding too, so these screens cannot call `useProfile`. */
export const restoreRoutes = <></>;
