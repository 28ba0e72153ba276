import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Route } from '../../domain/tracking/route';
import { useMapStatus } from '../../hooks/useMapStatus';
import { useServices } from '../../hooks/useServices';
import type { RouteViewProps } from '../../services/mapProvider';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles, useActiveColorScheme } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';
import { MapBackground } from './MapBackground';
import { RouteDrawing } from './RouteDrawing';

const NO_INSETS = { top: 0, bottom: 0 };

interface RouteMapProps extends Partial<Omit<RouteViewProps, 'route'>> {
  /** Null until a recording has its first point. */
  route: Route | null;
}

/** The street map draws no line until its style has loaded, so the SVG route covers it meanwhile. */
function RouteLayers({
  hasStreetMap,
  ...props
}: RouteViewProps & { hasStreetMap: boolean }): ReactNode {
  const { StreetMap } = useServices().mapProvider;
  const [isStreetMapLoaded, setIsStreetMapLoaded] = useState(false);
  return (
    <>
      {hasStreetMap && <StreetMap {...props} onLoad={() => setIsStreetMapLoaded(true)} />}
      {!(hasStreetMap && isStreetMapLoaded) && (
        <MapBackground>
          <RouteDrawing {...props} />
        </MapBackground>
      )}
    </>
  );
}

/** Fills its parent with `route`: on a street map when there is one, else on a plain background. */
export function RouteMap(props: RouteMapProps): ReactNode {
  const { route, isLive = false, insets = NO_INSETS } = props;
  const styles = useStyles();
  const mapStatus = useMapStatus();
  const colorScheme = useActiveColorScheme();
  return (
    <View style={styles.map}>
      {route === null ? (
        <MapBackground>
          <View style={[styles.empty, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <IconTile icon="navigate-outline" size={56} background="surface" />
            <Text color="onSurfaceVariant" align="center">
              Your route appears here once GPS finds you. Open sky helps.
            </Text>
          </View>
        </MapBackground>
      ) : (
        <RouteLayers
          // Each color scheme has its own map style, which can fail to load.
          key={colorScheme}
          route={route}
          isLive={isLive}
          insets={insets}
          hasStreetMap={mapStatus === 'available'}
        />
      )}
      {mapStatus === 'unavailable' && (
        <View style={[styles.note, { bottom: insets.bottom + SPACING.cardGap }]}>
          <Text variant="footnote" color="onSurfaceVariant">
            Map unavailable
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 40,
  },
  note: {
    position: 'absolute',
    left: SPACING.cardGap,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
