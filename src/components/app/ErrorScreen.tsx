import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { EmptyState } from '../ui/EmptyState';
import type { PressHandler } from '../ui/PressableScale';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: PressHandler;
}

/** Replaces the whole app, so it depends on no provider. */
export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={title}
        message={message}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
    paddingVertical: 64,
  },
}));
