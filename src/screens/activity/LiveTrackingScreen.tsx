import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveControls } from '../../components/activity/LiveControls';
import { LiveFigures } from '../../components/activity/LiveFigures';
import { LiveHeader } from '../../components/activity/LiveHeader';
import { LiveNotice } from '../../components/activity/LiveNotice';
import { RouteMap } from '../../components/activity/RouteMap';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useBottomBarHeight } from '../../components/ui/useBottomBarHeight';
import { useLiveRecording } from '../../hooks/recording';
import type { ScreenProps } from '../../navigation/routeParams';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { LiveRecording } from '../../usecases/tracking/readLiveRecording';

/** The panel covers this much of the map, so that the map shows behind its round corners. */
const PANEL_OVERLAP = RADII.mainCard;
const MIN_MAP_HEIGHT = 150;

function LiveTrackingContent(props: { live: LiveRecording; isRecovered: boolean }): ReactNode {
  const { live, isRecovered } = props;
  const { recording, route } = live;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(0);
  useBottomBarHeight(panelHeight);

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <RouteMap
          isLive
          route={route}
          insets={{ top: insets.top + MIN_TOUCH_SIZE, bottom: PANEL_OVERLAP }}
        />
        <LiveHeader live={live} />
      </View>
      <View
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        style={[styles.panel, { paddingBottom: insets.bottom + SPACING.cardGap }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panelContent}>
          <LiveNotice recording={recording} isRecovered={isRecovered} />
          <LiveFigures live={live} />
        </ScrollView>
        <LiveControls
          type={recording.type}
          canResume={isRecovered || recording.state === 'paused'}
        />
      </View>
    </View>
  );
}

export function LiveTrackingScreen({ route }: ScreenProps<'LiveTracking'>): ReactNode {
  const liveQuery = useLiveRecording();
  // A failed poll keeps the previous data, and with it the controls.
  if (liveQuery.data) return <LiveTrackingContent live={liveQuery.data} {...route.params} />;
  return (
    <Screen title="Activity" dismissButton="close">
      <QueryView query={liveQuery} skeletonHeight={400}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  map: { flexGrow: 1, flexBasis: MIN_MAP_HEIGHT },
  panel: {
    flexShrink: 1,
    marginTop: -PANEL_OVERLAP,
    paddingHorizontal: SPACING.screen,
    borderTopLeftRadius: RADII.mainCard,
    borderTopRightRadius: RADII.mainCard,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  panelContent: { gap: 4, paddingTop: SPACING.card, paddingBottom: SPACING.mainCard },
}));
