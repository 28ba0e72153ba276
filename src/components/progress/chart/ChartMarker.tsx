import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { ChartPoint } from '../../../domain/weight/chart/chartGeometry';
import { createThemedStyles } from '../../../theme/useTheme';

interface ChartMarkerProps {
  point: ChartPoint;
  plotHeight: number;
  /** Adds a vertical rule and marks the day's reading. */
  isSelected: boolean;
}

/** Marks one day's average. It consists of views, so that dragging does not redraw the SVG. */
export function ChartMarker({ point, plotHeight, isSelected }: ChartMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.marker, { left: point.x, height: plotHeight }]}>
      {isSelected && <View style={styles.rule} />}
      {isSelected && point.weightY !== null && (
        <View style={[styles.reading, { top: point.weightY }]} />
      )}
      <View style={[styles.highlight, { top: point.averageY }]} />
      <View style={[styles.average, { top: point.averageY }]} />
    </View>
  );
}

function createDotStyle(size: number, backgroundColor: string): ViewStyle {
  const radius = size / 2;
  return {
    position: 'absolute',
    left: -radius,
    marginTop: -radius,
    width: size,
    height: size,
    borderRadius: radius,
    backgroundColor,
  };
}

const useStyles = createThemedStyles((colors) => ({
  marker: { position: 'absolute', top: 0, width: 1, pointerEvents: 'none' },
  rule: { flex: 1, left: -0.5, backgroundColor: colors.outline },
  reading: createDotStyle(8, colors.onSurface),
  highlight: { ...createDotStyle(24, colors.weightTrend), opacity: 0.16 },
  average: {
    ...createDotStyle(13, colors.weightTrend),
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
