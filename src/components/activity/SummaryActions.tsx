import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInlineDate } from '../../domain/diary/diaryText';
import { canSaveActivity, type Activity } from '../../domain/tracking/activity';
import { useSaveActivity } from '../../hooks/activities';
import { useStartTracking } from '../../hooks/trackingNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useRemoveActivity } from '../../hooks/useRemoveActivity';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/stack';
import { showToast } from '../../stores/toastStore';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';

/** The footer of a finished activity. Resume undoes a Finish that came too early. */
export function SummaryActions({ activity }: { activity: Activity }): ReactNode {
  const { id, type, date, kcal } = activity;
  const { haptics } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useStackNavigation();
  const saveActivity = useSaveActivity();
  const removeActivity = useRemoveActivity();
  const startTracking = useStartTracking();
  const canSave = canSaveActivity(activity);

  async function handleSave(): Promise<void> {
    if (!(await saveActivity(id)).isSuccess) return;
    haptics.playEffect('success');
    const dateSuffix = date === today ? '' : ` to ${formatInlineDate(date, today, formatter)}`;
    showToast({
      message: `Nice ${type}! ${formatter.formatNumber(kcal)} kcal added${dateSuffix}.`,
    });
    navigation.popTo('Tabs', { screen: 'Activity' });
  }

  return (
    <View style={styles.row}>
      <Button
        label="Discard"
        accessibilityLabel={`Discard ${type}`}
        variant="surface"
        onPress={() => removeActivity(activity)}
        style={styles.button}
      />
      <Button
        label="Resume"
        variant={canSave ? 'surface' : 'primary'}
        onPress={() => startTracking(type)}
        style={styles.button}
      />
      {canSave && <Button label="Save" onPress={handleSave} style={styles.saveButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
  button: { flexGrow: 1 },
  saveButton: { flexGrow: 8 },
});
