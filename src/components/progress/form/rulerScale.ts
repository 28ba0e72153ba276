/** The ruler's position is measured in steps of 0.1 kg or 0.1 lb. */
export const STEPS_PER_UNIT = 10;
export const STEP_WIDTH = 12;
