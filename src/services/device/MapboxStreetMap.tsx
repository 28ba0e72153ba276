import { Camera, MapView, type CameraStop } from '@rnmapbox/maps';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROUTE_STYLE } from '../../theme/routeStyle';
import { useActiveColorScheme } from '../../theme/useTheme';
import type { RouteViewProps, StreetMapProps } from '../mapProvider';
import { MapboxRouteLayers, toGeoJsonPosition } from './MapboxRouteLayers';

export const STYLE_IDS = { light: 'mapbox/light-v11', dark: 'mapbox/dark-v11' } as const;

const LIVE_ZOOM_LEVEL = 15.5;
const MAX_ZOOM_LEVEL = 17;
const FOLLOW_ANIMATION_MS = 900;
const ORNAMENT_MARGIN = 10;

/** A live map follows the position. A static map fits the whole route. */
function getCameraStop({ route, isLive, insets }: RouteViewProps): CameraStop {
  const { origin, position, bounds } = route;
  const padding = {
    paddingTop: insets.top + ROUTE_STYLE.padding,
    paddingBottom: insets.bottom + ROUTE_STYLE.padding,
    paddingLeft: ROUTE_STYLE.padding,
    paddingRight: ROUTE_STYLE.padding,
  };
  if (isLive) {
    const centerCoordinate = toGeoJsonPosition(position, origin);
    return { padding, centerCoordinate, zoomLevel: LIVE_ZOOM_LEVEL };
  }
  const ne = toGeoJsonPosition({ x: bounds.max.x, y: bounds.min.y }, origin);
  const sw = toGeoJsonPosition({ x: bounds.min.x, y: bounds.max.y }, origin);
  return { padding, bounds: { ne, sw } };
}

export function MapboxStreetMap({ onLoad, ...props }: StreetMapProps): ReactNode {
  const { route, isLive, insets } = props;
  const styleId = STYLE_IDS[useActiveColorScheme()];
  const cameraStop = getCameraStop(props);
  const ornamentBottom = insets.bottom + ORNAMENT_MARGIN;
  return (
    <MapView
      accessibilityLabel="Map of your route"
      styleURL={`mapbox://styles/${styleId}`}
      onDidFinishLoadingStyle={onLoad}
      // Mapbox's terms require the logo and the attribution to stay visible.
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      // Android's SurfaceView ignores the round corners of its parent and screen transitions.
      surfaceView={false}
      style={StyleSheet.absoluteFill}
    >
      <Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        maxZoomLevel={MAX_ZOOM_LEVEL}
        animationMode={isLive ? 'linearTo' : 'none'}
        animationDuration={isLive ? FOLLOW_ANIMATION_MS : 0}
      />
      <MapboxRouteLayers route={route} isLive={isLive} />
    </MapView>
  );
}
