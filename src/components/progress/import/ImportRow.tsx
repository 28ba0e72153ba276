import type { ReactNode } from 'react';
import type { WeightReading } from '../../../domain/weight/weightEntry';
import type { ImportConflict } from '../../../domain/weightImport/importPlan';
import type { SkippedRow } from '../../../domain/weightImport/resolveRows';
import { useFormatter } from '../../../hooks/useFormatter';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';
import { ListRow } from '../../ui/ListRow';
import { SKIP_REASON_LABELS } from './importText';

const MAX_CELL_LENGTH = 32;

export type ImportItem = WeightReading | ImportConflict | SkippedRow;

export function ImportRow(props: { item: ImportItem; shouldReplace: boolean }): ReactNode {
  const { item, shouldReplace } = props;
  const { formatDate } = useFormatter();
  const { formatWeight } = useWeightFormatter();

  if ('reason' in item) {
    const { rowNumber, dateText, weightText } = item.row;
    const subtitle = [`Row ${rowNumber}`, dateText, weightText]
      .filter((text) => text !== '')
      .map((text) => text.slice(0, MAX_CELL_LENGTH))
      .join(' · ');
    return <ListRow title={SKIP_REASON_LABELS[item.reason]} subtitle={subtitle} />;
  }
  if ('storedEntry' in item) {
    const storedText = formatWeight(item.storedEntry.weightKg);
    const fileText = formatWeight(item.reading.weightKg);
    return (
      <ListRow
        title={formatDate(item.reading.date, 'dayMonthYear')}
        subtitle={shouldReplace ? `Replaces your ${storedText}` : `Kept. The file has ${fileText}`}
        value={shouldReplace ? fileText : storedText}
      />
    );
  }
  return (
    <ListRow title={formatDate(item.date, 'dayMonthYear')} value={formatWeight(item.weightKg)} />
  );
}
