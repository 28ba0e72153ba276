import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DiaryEntry } from '../../domain/diary/diaryEntry';
import { formatPortion } from '../../domain/diary/diaryText';
import { useDeleteEntryWithUndo } from '../../hooks/useDeleteEntryWithUndo';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../navigation/stack';
import { SPACING } from '../../theme/metrics';
import { ListRow, type RowActionProps } from '../ui/ListRow';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { EmojiTile } from '../ui/Tile';
import { MarkEatenButton } from './MarkEatenButton';

/** With less room than this for the food, Mark eaten wraps to its own line. */
const MIN_PLANNED_FOOD_WIDTH = 190;

interface EntryRowProps {
  entry: DiaryEntry;
  /** The subtitle of an eaten entry. A planned entry shows its kcal and portion. */
  subtitle: string;
}

interface RowContentProps extends RowActionProps {
  entry: DiaryEntry;
  onPress: () => void;
}

function EatenRow({ entry, subtitle, ...rowProps }: RowContentProps & EntryRowProps): ReactNode {
  const kcalText = useFormatter().formatNumber(entry.kcal);
  return (
    <ListRow
      {...rowProps}
      testID="diary-entry"
      leading={<EmojiTile emoji={entry.emoji} />}
      title={entry.foodName}
      subtitle={subtitle}
      value={kcalText}
      accessibilityLabel={`${entry.foodName}, ${subtitle}, ${kcalText} kcal`}
    />
  );
}

function PlannedRow({ entry, ...rowProps }: RowContentProps): ReactNode {
  const formatter = useFormatter();
  // The short part is first, so that a long portion wraps between words, not at the separator.
  const subtitle = `${formatter.formatNumber(entry.kcal)} kcal · ${formatPortion(entry, formatter)}`;
  return (
    <View testID="diary-entry" style={styles.plannedRow}>
      <View style={styles.plannedFood}>
        <ListRow
          {...rowProps}
          leading={
            <View style={styles.plannedTile}>
              <EmojiTile emoji={entry.emoji} />
            </View>
          }
          title={entry.foodName}
          titleColor="onSurfaceVariant"
          subtitle={subtitle}
          accessibilityLabel={`${entry.foodName}, ${subtitle}, planned`}
        />
      </View>
      <View style={styles.markButton}>
        <MarkEatenButton entry={entry} />
      </View>
    </View>
  );
}

/** A diary entry. A tap opens Entry Edit, and a swipe deletes it. */
export function EntryRow({ entry, subtitle }: EntryRowProps): ReactNode {
  const navigation = useStackNavigation();
  const deleteEntry = useDeleteEntryWithUndo();
  const openEditor = (): void => navigation.navigate('EntryEdit', { entry });
  return (
    <SwipeToDelete onDelete={() => deleteEntry(entry)}>
      {(actionProps) =>
        entry.status === 'planned' ? (
          <PlannedRow entry={entry} onPress={openEditor} {...actionProps} />
        ) : (
          <EatenRow entry={entry} subtitle={subtitle} onPress={openEditor} {...actionProps} />
        )
      }
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  plannedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  plannedFood: { flexGrow: 1, flexBasis: MIN_PLANNED_FOOD_WIDTH },
  plannedTile: { opacity: 0.55 },
  markButton: { marginRight: SPACING.card, marginVertical: 6 },
});
