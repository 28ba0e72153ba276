import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutStore } from '../../stores/layoutStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from './Text';
import { useBottomBarHeight } from './useBottomBarHeight';

/** Lets the last row scroll clear of a toast. */
const TOAST_CLEARANCE = 68;

interface TabScreenProps {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** False when `children` is a virtualized list; give that list `useTabContentPadding()`. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The padding that keeps scrolling content clear of the floating tab bar. */
export function useTabContentPadding(): Pick<ViewStyle, 'paddingHorizontal' | 'paddingBottom'> {
  const tabBarHeight = useLayoutStore((state) => state.tabBarHeight);
  return { paddingHorizontal: SPACING.screen, paddingBottom: tabBarHeight + TOAST_CLEARANCE };
}

/** The frame of the five tab screens: a large title over content that scrolls under the tab bar. */
export function TabScreen(props: TabScreenProps): ReactNode {
  const { title, actions, isScrollable = true, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useTabContentPadding();
  useBottomBarHeight(useLayoutStore((state) => state.tabBarHeight));
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.content, contentPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.screen,
    paddingTop: 6,
    paddingBottom: SPACING.cardGap,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: 8, minHeight: MIN_TOUCH_SIZE },
  content: { gap: SPACING.cardGap },
}));
