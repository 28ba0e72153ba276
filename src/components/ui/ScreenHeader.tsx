import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_BUTTONS = {
  back: { icon: 'chevron-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

export interface ScreenHeaderProps {
  /** A string is a centered heading. Any other node replaces the heading. */
  title: ReactNode;
  /** `close` suits a screen that slides up. */
  dismissButton?: keyof typeof DISMISS_BUTTONS;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactNode {
  const { title, dismissButton = 'back', action } = props;
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton {...DISMISS_BUTTONS[dismissButton]} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.screen,
    paddingTop: 6,
    paddingBottom: SPACING.cardGap,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
