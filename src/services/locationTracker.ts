export type LocationTracker = object;
