export const SPACING = { screen: 16, cardGap: 10, card: 16, mainCard: 20 } as const;

export const RADII = { mainCard: 24, card: 20, button: 18, tile: 14, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 56;

export const SHADOWS = {
  card: '0px 2px 8px rgba(0, 0, 0, 0.04)',
  floating: '0px 6px 20px rgba(0, 0, 0, 0.14)',
} as const;

/** The opacity of planned amounts in rings and bars. */
export const PROJECTED_OPACITY = 0.3;

export const VALUE_ANIMATION_MS = 300;
export const TRANSITION_MS = 200;
export const SPRING_CONFIG = { damping: 24, stiffness: 280, mass: 0.7 } as const;
