import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { RADII, SPACING, SPRING_CONFIG, TRANSITION_MS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ENTRY_OFFSET = 500;
const DISMISS_DRAG_DISTANCE = 80;
const SHEET_SPRING = { ...SPRING_CONFIG, overshootClamping: true };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** While true, dismissing the sheet asks for confirmation before `onClose`. */
  hasUnsavedChanges?: boolean;
  /** Stays visible above the keyboard while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({ title, onClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withSpring(0, SHEET_SPRING)), [offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      offset.set(withSpring(0, SHEET_SPRING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACING.cardGap }]}
    >
      <Animated.View exiting={SlideOutDown.duration(TRANSITION_MS)} style={styles.frame}>
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.panel, { paddingBottom: insets.bottom }, offsetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="tonal"
                accessibilityLabel="Close"
                onPress={onClose}
              />
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, open for as long as it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet(props: SheetProps): ReactNode {
  async function requestClose(): Promise<void> {
    if (!props.hasUnsavedChanges || (await confirmDiscard())) props.onClose();
  }
  return (
    <Overlay title={props.title} onDismiss={requestClose}>
      <SheetPanel {...props} onClose={requestClose} />
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  frame: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.mainCard,
    borderTopRightRadius: RADII.mainCard,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACING.screen,
    paddingBottom: SPACING.cardGap,
  },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
}));
