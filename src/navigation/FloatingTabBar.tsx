import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { RecordingBar } from '../components/activity/RecordingBar';
import { Icon } from '../components/ui/Icon';
import { PressableScale } from '../components/ui/PressableScale';
import { useOpenFoodSearch } from '../hooks/useOpenFoodSearch';
import { useSelectedDate } from '../hooks/useSelectedDate';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';
import { useLayoutStore } from '../stores/layoutStore';
import { RADII, SHADOWS } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import type { TabParams } from './routeParams';
import { TabBarBackdrop } from './TabBarBackdrop';
import { TabList } from './TabList';

/** Below this window width, the margins and the plus button shrink so that the labels fit. */
const COMPACT_WINDOW_WIDTH = 360;
const REGULAR_LAYOUT = { margin: 12, gap: 8, buttonSize: 58 };
const COMPACT_LAYOUT = { margin: 4, gap: 4, buttonSize: 46 };

function storeTabBarHeight(event: LayoutChangeEvent): void {
  const { height } = event.nativeEvent.layout;
  // A covered screen can report zero, which would shift its content on return.
  if (height > 0) useLayoutStore.setState({ tabBarHeight: height });
}

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const today = useToday();
  const [, selectDate] = useSelectedDate();
  const openFoodSearch = useOpenFoodSearch();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const { margin, gap, buttonSize } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  function selectTab(name: keyof TabParams): void {
    haptics.playEffect('selection');
    // The other tabs do not show the selected date, so their plus button must log to today.
    if (name !== 'Today' && name !== 'Diary') selectDate(today);
    navigation.navigate(name);
  }

  return (
    <View
      onLayout={storeTabBarHeight}
      style={[
        styles.bar,
        { paddingHorizontal: margin, paddingBottom: Math.max(insets.bottom, 10) },
      ]}
    >
      <TabBarBackdrop />
      <RecordingBar />
      <View style={[styles.row, { gap }]}>
        <TabList selectedIndex={state.index} onSelect={selectTab} />
        <PressableScale
          aria-label="Add food"
          onPress={() => openFoodSearch()}
          style={[styles.addButton, { width: buttonSize, height: buttonSize }]}
        >
          <Icon name="add" size={30} color="onPrimary" />
        </PressableScale>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, gap: 8, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center' },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
}));
