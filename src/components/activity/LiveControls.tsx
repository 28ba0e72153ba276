import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActivityType } from '../../domain/tracking/activity';
import { useFinishRecording, usePauseRecording } from '../../hooks/recording';
import { useStartTracking } from '../../hooks/trackingNavigation';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../navigation/stack';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';

interface LiveControlsProps {
  type: ActivityType;
  /** Shows Resume instead of Pause. */
  canResume: boolean;
}

export function LiveControls({ type, canResume }: LiveControlsProps): ReactNode {
  const { haptics } = useServices();
  const navigation = useStackNavigation();
  const startTracking = useStartTracking();
  const pauseRecording = usePauseRecording();
  const finishRecording = useFinishRecording();

  async function handlePause(): Promise<void> {
    const result = await pauseRecording();
    if (result.isSuccess) haptics.playEffect('light');
  }

  async function handleFinish(): Promise<void> {
    const result = await finishRecording();
    if (result.isSuccess) navigation.replace('ActivitySummary', { activityId: result.data });
  }

  return (
    <View style={styles.row}>
      <Button
        label={canResume ? 'Resume' : 'Pause'}
        icon={canResume ? 'play' : 'pause'}
        onPress={canResume ? () => startTracking(type) : handlePause}
        style={styles.mainButton}
      />
      <Button
        label="Finish"
        icon="stop"
        variant="tonal"
        onPress={handleFinish}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
  mainButton: { flexGrow: 1, minWidth: '58%' },
  button: { flexGrow: 1 },
});
