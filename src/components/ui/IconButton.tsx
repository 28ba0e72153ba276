import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressHandler } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, accessibilityLabel, onPress, variant = 'surface', isDisabled } = props;
  const colors = useColors();
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={22} color={content} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
