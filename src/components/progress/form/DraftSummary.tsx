import type { ReactNode } from 'react';
import { addDays, type LocalDate } from '../../../domain/dates/localDate';
import { calculateBmi } from '../../../domain/weight/bmi';
import { calculateDisplayedChangeKg } from '../../../domain/weight/weightChange';
import { reviewWeightDraft } from '../../../domain/weight/weightDraft';
import type { WeightEntry, WeightReading } from '../../../domain/weight/weightEntry';
import { useProfile } from '../../../hooks/profile';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';
import { Card } from '../../ui/Card';
import { Stat, StatRow } from '../../ui/Stat';
import { useChangeStyle } from '../useChangeStyle';

export const DRAFT_SUMMARY_HEIGHT = 78;
const MISSING_VALUE = '–';

interface DraftSummaryProps {
  date: LocalDate;
  /** Undefined while the typed text is not a valid weight. */
  weightKg: number | undefined;
  storedEntries: readonly WeightEntry[];
}

function ChangeStat(props: { weightKg: number; previousReading: WeightReading }): ReactNode {
  const { weightKg, previousReading } = props;
  const { formatDate } = useFormatter();
  const { unit, formatChangeValue } = useWeightFormatter();
  const getChangeStyle = useChangeStyle();
  const isYesterday = previousReading.date === addDays(useToday(), -1);
  const changeKg = calculateDisplayedChangeKg(previousReading.weightKg, weightKg, unit);
  return (
    <Stat
      label={`Since ${isYesterday ? 'yesterday' : formatDate(previousReading.date, 'dayMonth')}`}
      value={formatChangeValue(changeKg)}
      unit={unit.symbol}
      color={getChangeStyle(changeKg).color}
      isCentered
      isTabular
    />
  );
}

function BmiStat({ weightKg }: Pick<DraftSummaryProps, 'weightKg'>): ReactNode {
  const { heightCm } = useProfile();
  const { formatNumber } = useFormatter();
  const value = weightKg ? formatNumber(calculateBmi(weightKg, heightCm), 1) : MISSING_VALUE;
  return <Stat label="BMI" value={value} isCentered isTabular />;
}

/** Shows what saving the weight would change. */
export function DraftSummary({ date, weightKg, storedEntries }: DraftSummaryProps): ReactNode {
  const { unit, formatWeightValue } = useWeightFormatter();
  const review = weightKg ? reviewWeightDraft({ date, weightKg }, storedEntries, unit) : null;
  return (
    <Card>
      <StatRow>
        {weightKg && review?.previousReading ? (
          <ChangeStat weightKg={weightKg} previousReading={review.previousReading} />
        ) : (
          <BmiStat weightKg={weightKg} />
        )}
        <Stat
          label="New 7-day average"
          value={review ? formatWeightValue(review.averageKg) : MISSING_VALUE}
          unit={unit.symbol}
          isCentered
          isTabular
        />
      </StatRow>
    </Card>
  );
}
