import { useState, type ReactNode } from 'react';
import type { LocalDate } from '../../../domain/dates/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import { Calendar } from '../../ui/Calendar';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface DateButtonProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Shows `date` and opens a calendar in which future dates are disabled. */
export function DateButton({ date, onChange }: DateButtonProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const dateText = useFormatter().formatDateTitle(date, today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate(selectedDate: LocalDate): void {
    setIsCalendarOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <PressableScale
        aria-label={`Date: ${dateText}`}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.button}
      >
        <Icon name="calendar-outline" size={18} />
        <Text variant="bodyStrong" style={styles.label}>
          {dateText}
        </Text>
        <Icon name="chevron-down" size={16} />
      </PressableScale>
      {isCalendarOpen && (
        <Sheet title="When did you weigh in?" onClose={() => setIsCalendarOpen(false)}>
          <Calendar
            initialDate={date}
            selectedDates={[date]}
            maxDate={today}
            onPressDate={selectDate}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
