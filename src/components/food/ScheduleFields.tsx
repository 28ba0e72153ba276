import { useState, type ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/localDate';
import { changeScheduleDate, type EntrySchedule } from '../../domain/diary/entrySchedule';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { MealChips } from '../diary/MealChips';
import { Calendar } from '../ui/Calendar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

interface ScheduleFieldsProps {
  schedule: EntrySchedule;
  initialStatus: EntrySchedule['status'];
  hasDateRow: boolean;
  onChange: (changes: Partial<EntrySchedule>) => void;
}

/** The meal, the Planned switch and the date of an entry. */
export function ScheduleFields(props: ScheduleFieldsProps): ReactNode {
  const { schedule, initialStatus, hasDateRow, onChange } = props;
  const today = useToday();
  const { formatDateTitle } = useFormatter();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate(date: LocalDate): void {
    onChange(changeScheduleDate(schedule, date, { today, initialStatus }));
    setIsCalendarOpen(false);
  }

  return (
    <>
      <MealChips value={schedule.meal} onChange={(meal) => onChange({ meal })} />
      <ListCard>
        <SwitchRow
          title="Planned"
          subtitle="Counts once you mark it eaten"
          value={schedule.status === 'planned'}
          onChange={(isPlanned) => onChange({ status: isPlanned ? 'planned' : 'eaten' })}
        />
        {hasDateRow && (
          <ListRow
            title="Date"
            value={formatDateTitle(schedule.date, today)}
            hasChevron
            onPress={() => setIsCalendarOpen(true)}
          />
        )}
      </ListCard>
      {isCalendarOpen && (
        <Sheet title="Choose a date" onClose={() => setIsCalendarOpen(false)}>
          <Calendar
            initialDate={schedule.date}
            selectedDates={[schedule.date]}
            onPressDate={selectDate}
          />
        </Sheet>
      )}
    </>
  );
}
