import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateDisplayedChangeKg } from '../../domain/weight/weightChange';
import type { WeightEntry } from '../../domain/weight/weightEntry';
import { useDeleteWeightWithUndo } from '../../hooks/useDeleteWeightWithUndo';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { useStackNavigation } from '../../navigation/stack';
import { SPACING } from '../../theme/metrics';
import { PressableScale } from '../ui/PressableScale';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { Text } from '../ui/Text';
import { ChangeValue } from './ChangeValue';

interface WeightEntryRowProps {
  entry: WeightEntry;
  previousEntry: WeightEntry | undefined;
}

/** A weigh-in with its change. A tap edits it and a swipe deletes it. */
export function WeightEntryRow({ entry, previousEntry }: WeightEntryRowProps): ReactNode {
  const navigation = useStackNavigation();
  const deleteEntry = useDeleteWeightWithUndo();
  const { unit, formatWeight } = useWeightFormatter();
  const dateText = useFormatter().formatRelativeDate(entry.date, useToday());
  const changeKg = previousEntry
    ? calculateDisplayedChangeKg(previousEntry.weightKg, entry.weightKg, unit)
    : null;

  return (
    <SwipeToDelete key={entry.id} onDelete={() => deleteEntry(entry)}>
      {(actionProps) => (
        <PressableScale
          {...actionProps}
          accessibilityHint="Edits this weigh-in"
          onPress={() => navigation.navigate('EditWeight', { entry })}
          style={styles.row}
        >
          <View style={styles.texts}>
            <Text variant="heading">{formatWeight(entry.weightKg)}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {dateText}
            </Text>
          </View>
          {changeKg !== null && <ChangeValue changeKg={changeKg} />}
        </PressableScale>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
