import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useConfirmationStore } from '../../stores/confirmationStore';
import { RADII, SHADOWS, SPACING, TRANSITION_MS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows the pending `requestConfirmation` call. It is mounted once, at the root. */
export function ConfirmDialog(): ReactNode {
  const styles = useStyles();
  const request = useConfirmationStore((state) => state.request);
  if (request === null) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', submitAnswer } = request;
  return (
    <Overlay title={title} onDismiss={() => submitAnswer(false)}>
      <View style={styles.container}>
        <Animated.View
          role="alertdialog"
          aria-label={title}
          entering={FadeIn.duration(TRANSITION_MS)}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="figure">
              {title}
            </Text>
            <Text color="onSurfaceVariant" style={styles.message}>
              {message}
            </Text>
            <Button
              label={confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => submitAnswer(true)}
            />
            <Button label={cancelLabel} variant="tonal" onPress={() => submitAnswer(false)} />
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center', padding: 24, pointerEvents: 'box-none' },
  dialog: {
    maxHeight: '90%',
    borderRadius: RADII.mainCard,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: 8, padding: SPACING.mainCard },
  message: { marginBottom: 12 },
}));
