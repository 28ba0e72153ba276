import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { Text } from './Text';

/** A normal space at the unit's size is too narrow beside the large value. */
const EN_SPACE = '\u2002';

const UNIT_VARIANTS = {
  readout: 'heading',
  display: 'body',
  title: 'caption',
  figure: 'caption',
} as const;

export interface FigureProps {
  value: string;
  /** Follows the value on its baseline: `kg`, or `/112 g` with no space before it. */
  unit?: string;
  variant?: keyof typeof UNIT_VARIANTS;
  color?: ColorName;
  isTabular?: boolean;
}

export function Figure(props: FigureProps): ReactNode {
  const { value, unit, variant = 'figure', color, isTabular } = props;
  return (
    <Text variant={variant} color={color} isTabular={isTabular}>
      {value}
      {unit ? (
        <Text variant={UNIT_VARIANTS[variant]} color="onSurfaceVariant">
          {unit.startsWith('/') ? unit : EN_SPACE + unit}
        </Text>
      ) : null}
    </Text>
  );
}
