import type { ReactNode } from 'react';
import { Text, type TextProps } from '../../ui/Text';

/** Axis labels have fixed positions, so larger text would overlap. */
const MAX_LABEL_FONT_SCALE = 1.15;

export function AxisLabel(props: TextProps): ReactNode {
  return (
    <Text
      variant="footnote"
      color="onSurfaceVariant"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...props}
    />
  );
}
