import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CollectionName, RecordCounts } from '../../domain/backup/backupFormat';
import { useRecordCounts } from '../../hooks/backup';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../theme/colors';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';

const CARD_HEIGHT = 240;

const COLLECTIONS: readonly {
  name: CollectionName;
  label: string;
  icon: IconName;
  color: ColorName;
}[] = [
  { name: 'diaryEntries', label: 'Diary entries', icon: 'restaurant', color: 'calories' },
  { name: 'weightEntries', label: 'Weigh-ins', icon: 'scale', color: 'weightTrend' },
  { name: 'waterLogs', label: 'Water logs', icon: 'water', color: 'water' },
  { name: 'activities', label: 'Activities', icon: 'walk', color: 'success' },
  { name: 'foods', label: 'Foods used', icon: 'nutrition', color: 'protein' },
  { name: 'savedMeals', label: 'Saved meals', icon: 'bookmark', color: 'carbs' },
];

export function RecordCountsCard({ counts }: { counts: RecordCounts }): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {COLLECTIONS.map(({ name, label, icon, color }) => (
          <View key={name} style={styles.cell}>
            <IconTile icon={icon} size={32} foreground={color} />
            <Stat label={label} value={formatNumber(counts[name])} />
          </View>
        ))}
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        Plus your profile, targets, steps and reminders.
      </Text>
    </Card>
  );
}

/** The counts of the records on this phone. */
export function StoredRecordsCard(): ReactNode {
  return (
    <QueryView query={useRecordCounts()} skeletonHeight={CARD_HEIGHT}>
      {(counts) => <RecordCountsCard counts={counts} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
  cell: { flexGrow: 1, minWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: 8 },
});
