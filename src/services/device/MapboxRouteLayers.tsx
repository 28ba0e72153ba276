import { CircleLayer, LineLayer, ShapeSource, type CircleLayerStyle } from '@rnmapbox/maps';
import { memo, type ReactNode } from 'react';
import { unprojectPoint, type Coordinate } from '../../domain/tracking/coordinate';
import type { PlanePoint, Polyline } from '../../domain/tracking/planeGeometry';
import { ROUTE_START } from '../../domain/tracking/route';
import { ROUTE_STYLE } from '../../theme/routeStyle';
import { useColors } from '../../theme/useTheme';
import type { RouteViewProps } from '../mapProvider';

interface SourceProps {
  id: string;
  origin: Coordinate;
}

export function toGeoJsonPosition(point: PlanePoint, origin: Coordinate): [number, number] {
  const { lat, lon } = unprojectPoint(point, origin);
  return [lon, lat];
}

/** `ShapeSource` serializes its shape on every render, so unchanged lines must not render. */
const LineSource = memo(function LineSource(
  props: SourceProps & { lines: readonly Polyline[] },
): ReactNode {
  const { id, origin, lines } = props;
  const lineColor = useColors().calories;
  const features = lines
    // A GeoJSON line needs two positions.
    .filter((line) => line.length > 1)
    .map((line): GeoJSON.Feature => {
      const coordinates = line.map((point) => toGeoJsonPosition(point, origin));
      return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
    });
  return (
    <ShapeSource id={id} shape={{ type: 'FeatureCollection', features }}>
      <LineLayer
        id={`${id}Layer`}
        style={{ lineColor, lineWidth: ROUTE_STYLE.lineWidth, lineCap: 'round', lineJoin: 'round' }}
      />
    </ShapeSource>
  );
});

function CircleSource(
  props: SourceProps & { center: PlanePoint; style: CircleLayerStyle },
): ReactNode {
  const { id, origin, center, style } = props;
  return (
    <ShapeSource id={id} shape={{ type: 'Point', coordinates: toGeoJsonPosition(center, origin) }}>
      <CircleLayer id={`${id}Layer`} style={style} />
    </ShapeSource>
  );
}

function createMarkerStyle(radius: number, fill: string, border: string): CircleLayerStyle {
  return {
    // Mapbox draws the border outside the radius, where SVG centers it.
    circleRadius: radius - ROUTE_STYLE.markerBorderWidth / 2,
    circleColor: fill,
    circleStrokeColor: border,
    circleStrokeWidth: ROUTE_STYLE.markerBorderWidth,
  };
}

export function MapboxRouteLayers({ route, isLive }: Omit<RouteViewProps, 'insets'>): ReactNode {
  const { origin } = route;
  const colors = useColors();
  const head = isLive ? route.position : route.end;
  const haloStyle = {
    circleRadius: ROUTE_STYLE.haloRadius,
    circleColor: colors.calories,
    circleOpacity: ROUTE_STYLE.haloOpacity,
  };
  const startStyle = createMarkerStyle(ROUTE_STYLE.startRadius, colors.surface, colors.onSurface);
  const headStyle = createMarkerStyle(ROUTE_STYLE.headRadius, colors.calories, colors.surface);
  return (
    <>
      <LineSource id="completedLines" origin={origin} lines={route.completedLines} />
      <LineSource id="currentLine" origin={origin} lines={[route.currentLine]} />
      {isLive && <CircleSource id="routeHalo" origin={origin} center={head} style={haloStyle} />}
      <CircleSource id="routeStart" origin={origin} center={ROUTE_START} style={startStyle} />
      <CircleSource id="routeHead" origin={origin} center={head} style={headStyle} />
    </>
  );
}
