import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressHandler } from './PressableScale';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Makes the whole banner a button. */
  onPress?: PressHandler;
}

/** An inline notice: a caution, a failure with its remedy, or good news. */
export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  onPress,
}: BannerProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const style = [styles.banner, { backgroundColor: useColors()[background] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </View>
    </>
  );
  if (onPress === undefined) {
    return (
      <View accessible role="alert" aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" size={16} color={foreground} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: RADII.button,
  },
  texts: { flex: 1, gap: 2 },
});
