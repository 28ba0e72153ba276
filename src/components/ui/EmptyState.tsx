import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { Button } from './Button';
import type { IconName } from './Icon';
import type { PressHandler } from './PressableScale';
import { Text } from './Text';
import { IconTile } from './Tile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress: PressHandler };
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, title, message, tone = 'neutral', action } = props;
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={56} {...TONES[tone]} />
      <View style={styles.texts}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 14, paddingHorizontal: 8, paddingVertical: 16 },
  texts: { gap: 4, width: '100%', maxWidth: 320 },
});
