export type ActivityParams = {
  LiveTracking: undefined;
};

export const activityRoutes = <></>;
