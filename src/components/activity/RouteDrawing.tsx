import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { extendBounds, formatSvgPath, type Polyline } from '../../domain/tracking/planeGeometry';
import { ROUTE_START } from '../../domain/tracking/route';
import { fitViewport, type Viewport, type ViewSize } from '../../domain/tracking/routeViewport';
import type { RouteViewProps } from '../../services/mapProvider';
import { ROUTE_STYLE } from '../../theme/routeStyle';
import { useColors } from '../../theme/useTheme';

interface RouteDrawingProps extends RouteViewProps {
  /** Returns SVG elements to draw under the route, in meters from `route.origin`. */
  renderBackground?: (viewport: Viewport) => ReactNode;
}

/** It inherits its stroke, so a change of scale does not rebuild the path data. */
const LinesPath = memo(function LinesPath({ lines }: { lines: readonly Polyline[] }): ReactNode {
  return <Path d={formatSvgPath(lines, 1)} />;
});

function RouteShapes(props: RouteViewProps & { viewport: Viewport }): ReactNode {
  const { route, isLive, viewport } = props;
  const colors = useColors();
  const toMeters = (size: number): number => size * viewport.metersPerPoint;
  const head = isLive ? route.position : route.end;
  const strokes = [
    { color: colors.surface, width: ROUTE_STYLE.casingWidth },
    { color: colors.calories, width: ROUTE_STYLE.lineWidth },
  ];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {strokes.map(({ color, width }) => (
        <G key={width} stroke={color} strokeWidth={toMeters(width)}>
          <LinesPath lines={route.completedLines} />
          <LinesPath lines={[route.currentLine]} />
        </G>
      ))}
      {isLive && (
        <Circle
          cx={head.x}
          cy={head.y}
          r={toMeters(ROUTE_STYLE.haloRadius)}
          fill={colors.calories}
          fillOpacity={ROUTE_STYLE.haloOpacity}
        />
      )}
      <G strokeWidth={toMeters(ROUTE_STYLE.markerBorderWidth)}>
        <Circle
          cx={ROUTE_START.x}
          cy={ROUTE_START.y}
          r={toMeters(ROUTE_STYLE.startRadius)}
          fill={colors.surface}
          stroke={colors.onSurface}
        />
        <Circle
          cx={head.x}
          cy={head.y}
          r={toMeters(ROUTE_STYLE.headRadius)}
          fill={colors.calories}
          stroke={colors.surface}
        />
      </G>
    </G>
  );
}

/** Fills its parent with the whole route in SVG, and needs no map service. */
export function RouteDrawing({ renderBackground, ...props }: RouteDrawingProps): ReactNode {
  const { route, isLive, insets } = props;
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });
  const bounds = isLive ? extendBounds(route.bounds, route.position) : route.bounds;
  const viewport = fitViewport(bounds, size, {
    top: insets.top + ROUTE_STYLE.padding,
    bottom: insets.bottom + ROUTE_STYLE.padding,
    horizontal: ROUTE_STYLE.padding,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={isLive ? 'Your route so far' : 'Your route'}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {size.width > 0 && (
        <Svg
          width={size.width}
          height={size.height}
          viewBox={`${viewport.x} ${viewport.y} ${viewport.width} ${viewport.height}`}
        >
          {renderBackground?.(viewport)}
          <RouteShapes {...props} viewport={viewport} />
        </Svg>
      )}
    </View>
  );
}
