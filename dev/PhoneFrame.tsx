import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createThemedStyles } from '../src/theme/useTheme';

const MIN_FRAMED_WINDOW_WIDTH = 760;
const MIN_NOTCHED_WINDOW_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Supplies phone insets. In a wide window it also draws a phone-sized frame beside `panel`. */
export function PhoneFrame(props: { panel: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH;
  const insets = height >= MIN_NOTCHED_WINDOW_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS;
  return (
    <View style={styles.page}>
      <View style={isFramed ? styles.frame : styles.fullWindow}>
        <SafeAreaInsetsContext value={insets}>{props.children}</SafeAreaInsetsContext>
      </View>
      {isFramed && props.panel}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: colors.border,
  },
  fullWindow: { flex: 1, height: '100%', overflow: 'hidden' },
  frame: { width: 390, height: 844, maxHeight: '96%', borderRadius: 44, overflow: 'hidden' },
}));
