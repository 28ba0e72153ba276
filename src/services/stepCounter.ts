export type StepCounter = object;
