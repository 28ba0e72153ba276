import { useId, type ReactNode } from 'react';
import Svg, { Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { clampToRange } from '../../../domain/numbers/arithmetic';
import type { ChartGeometry } from '../../../domain/weight/chart/chartGeometry';
import { useColors } from '../../../theme/useTheme';

export const READING_OPACITY = 0.7;
const DENSE_READING_OPACITY = 0.4;
const DOT_SIZE_RANGE = { min: 2.5, max: 5.5 };
const DOT_SIZE_PER_DAY_WIDTH = 1.2;

export function ChartPlot({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { width, height, paths, dayWidth, goalY, weightTicks } = geometry;
  const colors = useColors();
  const gradientId = useId();
  const isDense = dayWidth < 1;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.weightTrend} stopOpacity={0.24} />
          <Stop offset="1" stopColor={colors.weightTrend} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={paths.area} fill={`url(#${gradientId})`} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={weightTicks.map(({ y }) => `M0 ${y}H${width}`).join('')}
          stroke={colors.border}
          strokeDasharray={[3, 5]}
        />
        {goalY !== null && (
          <Line
            x1={0}
            x2={width}
            y1={goalY}
            y2={goalY}
            stroke={colors.success}
            strokeWidth={1.5}
            strokeDasharray={[4, 4]}
          />
        )}
        <Path
          d={paths.readings}
          stroke={colors.onSurfaceVariant}
          strokeOpacity={isDense ? DENSE_READING_OPACITY : READING_OPACITY}
          strokeWidth={clampToRange(dayWidth * DOT_SIZE_PER_DAY_WIDTH, DOT_SIZE_RANGE)}
        />
        <Path d={paths.line} stroke={colors.weightTrend} strokeWidth={isDense ? 2 : 3} />
        <Path d={paths.averageDots} stroke={colors.weightTrend} strokeWidth={isDense ? 3.5 : 7} />
      </G>
    </Svg>
  );
}
