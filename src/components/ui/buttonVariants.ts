import type { ColorName } from '../../theme/colors';

/** `tonal` suits a card, `surface` suits the screen background, and `plain` has no fill. */
export type ButtonVariant = 'primary' | 'tonal' | 'surface' | 'plain' | 'destructive';

export const BUTTON_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'surfaceVariant', content: 'onSurface' },
  surface: { fill: 'surface', content: 'onSurface' },
  plain: { content: 'onSurface' },
  destructive: { fill: 'errorContainer', content: 'error' },
};
