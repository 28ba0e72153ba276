import type { ReactNode } from 'react';
import type { WeightReading } from '../../../domain/weight/weightEntry';
import { getReadingsRange, type ImportPlan } from '../../../domain/weightImport/importPlan';
import { useFormatter } from '../../../hooks/useFormatter';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { IconTile } from '../../ui/Tile';

interface ImportSummaryProps {
  fileName: string;
  readings: readonly WeightReading[];
  plan: ImportPlan;
  shouldReplace: boolean;
  onChangeShouldReplace: (shouldReplace: boolean) => void;
  onRestart: () => void;
}

/** The file, what it has in common with the stored entries, and the choice for conflicts. */
export function ImportSummary(props: ImportSummaryProps): ReactNode {
  const { fileName, readings, plan, shouldReplace, onChangeShouldReplace, onRestart } = props;
  const { formatDate } = useFormatter();
  const { formatReadingCount } = useWeightFormatter();
  const range = getReadingsRange(readings);
  const rangeDates = range ? [...new Set([range.startDate, range.endDate])] : [];
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="document-text-outline" size={40} />}
          title={fileName}
          subtitle={rangeDates.map((date) => formatDate(date, 'dayMonthYear')).join(' – ')}
          accessory={
            <IconButton icon="close" accessibilityLabel="Start again" onPress={onRestart} />
          }
        />
        {plan.conflicts.length > 0 && (
          <SwitchRow
            title="Replace my weigh-ins"
            subtitle={`The file differs on ${formatReadingCount(plan.conflicts.length)}`}
            value={shouldReplace}
            onChange={onChangeShouldReplace}
          />
        )}
      </ListCard>
      {range === null && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title="No usable weigh-ins"
          message="Every row was skipped. The reasons are below."
        />
      )}
      {plan.duplicateCount > 0 && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={`${formatReadingCount(plan.duplicateCount)} already in Oatmile`}
          message={plan.duplicateCount === readings.length ? 'There’s nothing new to import.' : ''}
        />
      )}
    </>
  );
}
