import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';
import type { StepRemedy } from './useStepRemedy';

export function StepRemedyNotice({ remedy }: { remedy: StepRemedy }): ReactNode {
  return (
    <View style={styles.notice}>
      <View style={styles.explanation}>
        <IconTile icon="footsteps" {...TONES.success} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{remedy.title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {remedy.message}
          </Text>
        </View>
      </View>
      {remedy.action && <Button size="small" variant="tonal" {...remedy.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 14 },
  explanation: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
