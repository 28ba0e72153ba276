import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  findNearestPoint,
  type ChartGeometry,
  type ChartPoint,
} from '../../../domain/weight/chart/chartGeometry';
import type { TrendDay } from '../../../domain/weight/movingAverage';
import { useServices } from '../../../hooks/useServices';
import { ChartMarker } from './ChartMarker';
import { createScrubGesture } from './scrubGesture';

interface ChartCursorProps {
  geometry: ChartGeometry;
  onSelectDay: (day: TrendDay | null) => void;
}

/** The touch layer of the chart. Its marker follows the touch, and otherwise rests on the last day. */
export function ChartCursor({ geometry, onSelectDay }: ChartCursorProps): ReactNode {
  const { haptics } = useServices();
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint | null>(null);
  const markedPoint = selectedPoint ?? geometry.points.at(-1);

  function handleScrub(x: number | null): void {
    const point = x === null ? null : findNearestPoint(geometry.points, x);
    if (point !== null && point.x !== selectedPoint?.x) haptics.playEffect('selection');
    setSelectedPoint(point);
    onSelectDay(point?.day ?? null);
  }

  return (
    <GestureDetector gesture={createScrubGesture(handleScrub)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {markedPoint && (
          <ChartMarker
            point={markedPoint}
            plotHeight={geometry.height}
            isSelected={selectedPoint !== null}
          />
        )}
      </View>
    </GestureDetector>
  );
}
