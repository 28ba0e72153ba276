import { useState, type ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/localDate';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { Calendar } from '../ui/Calendar';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

/** A header button that opens a calendar for changing the selected date. */
export function CalendarButton(): ReactNode {
  const [selectedDate, selectDate] = useSelectedDate();
  const [isOpen, setIsOpen] = useState(false);

  function handlePressDate(date: LocalDate): void {
    selectDate(date);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="calendar-outline"
        accessibilityLabel="Calendar"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Go to a day" onClose={() => setIsOpen(false)}>
          <Calendar
            initialDate={selectedDate}
            selectedDates={[selectedDate]}
            onPressDate={handlePressDate}
          />
        </Sheet>
      )}
    </>
  );
}
