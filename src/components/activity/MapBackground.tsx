import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/useTheme';

const GRID_SPACING = 44;

function createGridPath(size: number): string {
  return Array.from({ length: Math.ceil(size / GRID_SPACING) }, (_, index) => {
    const offset = (index + 0.5) * GRID_SPACING;
    return `M${offset} 0V${size}M0 ${offset}H${size}`;
  }).join('');
}

/** Covers its parent with a plain grid, for use where there is no street map. */
export function MapBackground({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceVariant }]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={createGridPath(Math.max(width, height))} fill="none" stroke={colors.border} />
      </Svg>
      {children}
    </View>
  );
}
