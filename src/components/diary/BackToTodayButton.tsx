import type { ReactNode } from 'react';
import { useWidthClass } from '../../hooks/useWidthClass';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** A header button that is present only while another day is selected. */
export function BackToTodayButton(): ReactNode {
  const today = useToday();
  const [date, selectDate] = useSelectedDate();
  const isCompact = useWidthClass() !== 'regular';
  if (date === today) return null;

  const buttonProps = {
    icon: 'return-up-back',
    variant: 'primary',
    accessibilityLabel: 'Back to today',
    onPress: () => selectDate(today),
  } as const;
  return isCompact ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button label="Today" size="small" {...buttonProps} />
  );
}
