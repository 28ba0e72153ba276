import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutStore } from '../../stores/layoutStore';
import { useOverlayStore } from '../../stores/overlayStore';
import { hideToast, useToastStore } from '../../stores/toastStore';
import { SHADOWS, SPACING, TRANSITION_MS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;
const TOAST_HEIGHT = 48;

/** Shows the latest `showToast` call clear of the bottom bar and sheets. It is mounted once, at the root. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const bottomBarHeight = useLayoutStore((state) => state.bottomBarHeight);
  const isOverlayOpen = useOverlayStore((state) => state.overlays.size > 0);
  const position = isOverlayOpen
    ? { top: insets.top + SPACING.cardGap }
    : { bottom: bottomBarHeight + SPACING.cardGap };

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleUndo(): void {
    hideToast();
    toast?.onUndo?.();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, position]}
      enabled={!isOverlayOpen}
    >
      {toast && (
        <Animated.View entering={FadeInDown.duration(TRANSITION_MS)} style={styles.toast}>
          <Text color="onPrimary" numberOfLines={3} style={styles.message}>
            {toast.message}
          </Text>
          {toast.onUndo && (
            <PressableScale aria-label="Undo" onPress={handleUndo} style={styles.undo}>
              <Text variant="bodyStrong" color="onPrimary">
                Undo
              </Text>
            </PressableScale>
          )}
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: TOAST_HEIGHT,
    borderRadius: TOAST_HEIGHT / 2,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1, marginHorizontal: 18, marginVertical: 10 },
  undo: { minHeight: TOAST_HEIGHT, justifyContent: 'center', paddingHorizontal: 18 },
}));
