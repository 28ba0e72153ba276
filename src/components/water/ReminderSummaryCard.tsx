import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listReminderTimes } from '../../domain/reminders/reminderSchedule';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import { useNextReminderText } from '../../hooks/reminders';
import { SPACING } from '../../theme/metrics';
import { ListCard } from '../ui/ListCard';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { ReminderTimeline } from './ReminderTimeline';
import { WaterTile } from './WaterTile';

interface ReminderSummaryCardProps {
  settings: ReminderSettings;
  onChangeEnabled: (enabled: boolean) => unknown;
}

/** The on/off switch, above the result of the settings. */
export function ReminderSummaryCard(props: ReminderSummaryCardProps): ReactNode {
  const { settings, onChangeEnabled } = props;
  const nextReminderText = useNextReminderText();
  const times = listReminderTimes(settings);
  const conditionText = settings.enabled ? 'once allowed' : 'once turned on';
  return (
    <ListCard>
      <View style={styles.switch}>
        <SwitchRow
          title="Water reminders"
          subtitle="Quiet once you reach your goal"
          leading={<WaterTile icon="notifications" />}
          value={settings.enabled}
          onChange={onChangeEnabled}
        />
      </View>
      <View style={styles.result}>
        <Text aria-live="polite" color={nextReminderText ? 'onSurface' : 'onSurfaceVariant'}>
          {pluralize('reminder', times.length, true)} a day,{' '}
          {nextReminderText ? `next ${nextReminderText}` : conditionText}
        </Text>
        <ReminderTimeline times={times} isActive={nextReminderText !== null} />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  switch: { paddingVertical: 4 },
  result: { gap: 10, padding: SPACING.card },
});
