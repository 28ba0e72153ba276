import type { ReactNode } from 'react';
import type { DiaryEntry } from '../../domain/diary/diaryEntry';
import { useMarkEatenWithUndo } from '../../hooks/useMarkEatenWithUndo';
import { useWidthClass } from '../../hooks/useWidthClass';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function MarkEatenButton({ entry }: { entry: DiaryEntry }): ReactNode {
  const markEaten = useMarkEatenWithUndo();
  const isNarrow = useWidthClass() === 'narrow';
  const buttonProps = {
    icon: 'checkmark',
    variant: 'tonal',
    accessibilityLabel: `Mark eaten: ${entry.foodName}`,
    onPress: () => markEaten({ name: entry.foodName, entries: [entry] }),
  } as const;
  return isNarrow ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button label="Mark eaten" size="small" {...buttonProps} />
  );
}
