import { useState, type ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/localDate';
import type { EntryGroup } from '../../domain/diary/diaryEntry';
import { formatDateSelection } from '../../domain/diary/diaryText';
import type { Meal } from '../../domain/diary/meal';
import { useCopyEntries } from '../../hooks/diary';
import { useAnnounceAddedEntries } from '../../hooks/useAnnounceAddedEntries';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { Calendar } from '../ui/Calendar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { MealChips } from './MealChips';

interface CopyEntriesSheetProps {
  group: EntryGroup;
  sourceDate: LocalDate;
  /** Set when `group` is one meal. The user can then choose another meal for the copies. */
  sourceMeal?: Meal;
  onClose: () => void;
}

export function CopyEntriesSheet(props: CopyEntriesSheetProps): ReactNode {
  const { group, sourceDate, sourceMeal, onClose } = props;
  const { haptics } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const copyEntries = useCopyEntries();
  const announceAddedEntries = useAnnounceAddedEntries();
  const [dates, setDates] = useState<LocalDate[]>([]);
  const [targetMeal, setTargetMeal] = useState(sourceMeal);
  const selectionText = formatDateSelection(dates, today, formatter);

  function toggleDate(date: LocalDate): void {
    haptics.playEffect('selection');
    setDates(dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date]);
  }

  async function submitCopy(): Promise<void> {
    const result = await copyEntries({ entries: group.entries, dates, targetMeal });
    if (!result.isSuccess) return;
    onClose();
    announceAddedEntries(`${group.name} copied to ${selectionText}`, result.data);
  }

  return (
    <Sheet
      title={`Copy ${sourceMeal ?? 'day'} to…`}
      onClose={onClose}
      footer={
        <Button
          label={dates.length === 0 ? 'Choose one or more days' : `Copy to ${selectionText}`}
          isDisabled={dates.length === 0}
          onPress={submitCopy}
        />
      }
    >
      {targetMeal && (
        <MealChips value={targetMeal} onChange={setTargetMeal} fill="surfaceVariant" />
      )}
      <Calendar
        initialDate={sourceDate > today ? sourceDate : today}
        selectedDates={dates}
        onPressDate={toggleDate}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        Food copied to a future day is saved as a plan.
      </Text>
    </Sheet>
  );
}
