import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { Logo } from '../app/Logo';
import type { IconName } from './Icon';
import { Text } from './Text';
import { IconTile } from './Tile';

const GRAPHIC_SIZE = 72;

interface PageIntroProps {
  /** Without it the app's logo is shown. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function PageIntro({ icon, tone = 'neutral', title, message }: PageIntroProps): ReactNode {
  return (
    <View aria-live="polite" style={styles.intro}>
      {icon ? (
        <IconTile icon={icon} size={GRAPHIC_SIZE} {...TONES[tone]} />
      ) : (
        <Logo size={GRAPHIC_SIZE} />
      )}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: 6, paddingHorizontal: 8, paddingVertical: 10 },
  title: { marginTop: 8 },
});
