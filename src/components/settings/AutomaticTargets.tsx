import type { ReactNode } from 'react';
import {
  calculateEnergyBreakdown,
  calculateTargets,
  FAT_KCAL_SHARE,
  PROTEIN_G_PER_KG,
} from '../../domain/nutrition/targets';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { TargetBreakdown } from '../nutrition/TargetBreakdown';
import { TargetsCard } from '../nutrition/TargetsCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Footnote } from './Footnote';
import { SettingsGroup } from './SettingsGroup';

export function AutomaticTargets(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const { weight: weightUnit } = useDisplayUnits();
  const { formatNumber, formatTrimmedNumber } = useFormatter();
  const targets = calculateTargets(profile, today);
  const proteinRate = formatTrimmedNumber(PROTEIN_G_PER_KG * weightUnit.metricValue, 2);
  return (
    <>
      <TargetsCard targets={targets} />
      <SectionHeader title="How it adds up" />
      <TargetBreakdown breakdown={calculateEnergyBreakdown(profile, today)} />
      <Footnote>
        Energy at rest comes from your sex, age, height and weight, by the Mifflin–St Jeor equation.
        Your targets follow each new weight.
      </Footnote>
      <SettingsGroup title="Your macros">
        <ListRow
          title="Protein"
          subtitle={`${proteinRate} g for each ${weightUnit.symbol} you weigh`}
          value={`${formatNumber(targets.proteinG)} g`}
        />
        <ListRow
          title="Fat"
          subtitle={`${formatNumber(FAT_KCAL_SHARE * 100)}% of your calories`}
          value={`${formatNumber(targets.fatG)} g`}
        />
        <ListRow
          title="Carbs"
          subtitle="The calories that are left"
          value={`${formatNumber(targets.carbG)} g`}
        />
      </SettingsGroup>
    </>
  );
}
