export type WaterParams = {
  ReminderSettings: undefined;
};

export const waterRoutes = <></>;
