import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressHandler } from './PressableScale';
import { Text } from './Text';

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  /** `small` is a 44-point pill. */
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses, for an operation that takes noticeable time. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', size = 'large', icon, isLoading, style } = props;
  const colors = useColors();
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <PressableScale
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'large' ? 19 : 16} color={content} />}
      <Text
        variant={size === 'large' ? 'button' : 'captionStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    maxWidth: '100%',
  },
  large: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.button, paddingHorizontal: 14, gap: 8 },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.pill, paddingHorizontal: 15, gap: 6 },
  label: { flexShrink: 1 },
});
