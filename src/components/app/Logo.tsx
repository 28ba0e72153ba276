import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { LOGO } from '../../theme/logo';
import { useColors } from '../../theme/useTheme';
import { Tile } from '../ui/Tile';

const MARK_SIZE_RATIO = 0.68;

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Tile size={size} background="primary">
      <Svg width={size * MARK_SIZE_RATIO} height={size * MARK_SIZE_RATIO} viewBox="0 0 100 100">
        <G fill="none" stroke={colors.calories} strokeWidth={LOGO.stemWidth} strokeLinecap="round">
          <Path d={LOGO.stemPath} />
          <Circle {...LOGO.routeStart} />
        </G>
        {LOGO.grainTransforms.map((transform) => (
          <Path key={transform} d={LOGO.grainPath} transform={transform} fill={colors.onPrimary} />
        ))}
      </Svg>
    </Tile>
  );
}
