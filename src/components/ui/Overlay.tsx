import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { removeOverlay, setOverlay, useOverlayStore } from '../../stores/overlayStore';
import { hideToast } from '../../stores/toastStore';
import { TRANSITION_MS } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { useAnnouncement } from './useAnnouncement';

interface OverlayProps {
  /** Announced by screen readers when the overlay opens. */
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

function OverlayLayer({ title, onDismiss, children }: OverlayProps): ReactNode {
  const backgroundColor = useColors().scrim;
  const rootNavigation = useNavigation();
  const handleDismiss = useEffectEvent(onDismiss);
  useAnnouncement(title);

  // A notification tap can change the screen while an overlay is open.
  useEffect(() => rootNavigation.addListener('state', () => handleDismiss()), [rootNavigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleDismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor }]}
      >
        <Pressable tabIndex={-1} onPress={onDismiss} style={styles.content} />
      </Animated.View>
      {children}
    </View>
  );
}

/**
 * Renders `children` in `OverlayHost`, over a scrim, for as long as it is mounted. A native `Modal`
 * is not used: it covers the toast, and iOS drops one that opens while another closes.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const id = useId();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideToast();
    return () => removeOverlay(id);
  }, [id]);
  useLayoutEffect(() => setOverlay(id, <OverlayLayer {...props} />), [id, props]);
  return null;
}

/** Stacks the open overlays over `children`, and exposes only the top layer to screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = useOverlayStore((state) => state.overlays);
  return (
    <>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
