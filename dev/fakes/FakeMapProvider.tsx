import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteDrawing } from '../../src/components/activity/RouteDrawing';
import { Text } from '../../src/components/ui/Text';
import type { MapProvider, MapStatus, StreetMapProps } from '../../src/services/mapProvider';
import { GeneratedStreets } from '../tracking/GeneratedStreets';

/** Draws the SVG route over the invented town in which generated routes are laid out. */
function FakeStreetMap({ onLoad, ...props }: StreetMapProps): ReactNode {
  useEffect(() => onLoad(), [onLoad]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <RouteDrawing
        {...props}
        renderBackground={(viewport) => (
          <GeneratedStreets origin={props.route.origin} viewport={viewport} />
        )}
      />
      <Text
        variant="tabLabel"
        color="onSurfaceVariant"
        style={[styles.attribution, { bottom: props.insets.bottom + 6 }]}
      >
        Simulated map
      </Text>
    </View>
  );
}

export class FakeMapProvider implements MapProvider {
  status: MapStatus = 'available';
  StreetMap: MapProvider['StreetMap'] = FakeStreetMap;

  async prepareMap(): Promise<MapStatus> {
    return this.status;
  }
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', right: 12 },
});
