/** `selection` marks a stepper or ruler tick, `light` an addition, `success` a save or a goal. */
export type HapticEffect = 'selection' | 'light' | 'success';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}
