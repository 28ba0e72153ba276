import type { ReactNode } from 'react';
import type { WeightEntry } from '../../domain/weight/weightEntry';
import { useStackNavigation } from '../../navigation/stack';
import { LISTED_ENTRY_COUNT } from '../../usecases/weight/readWeightOverview';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { WeightEntryRow } from './WeightEntryRow';

export function RecentWeights({ entries }: { entries: readonly WeightEntry[] }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <>
      <SectionHeader
        title="Weigh-ins"
        detail="History"
        onPressDetail={() => navigation.navigate('WeightHistory')}
      />
      <ListCard>
        {entries.slice(0, LISTED_ENTRY_COUNT).map((entry, index) => (
          <WeightEntryRow key={entry.id} entry={entry} previousEntry={entries[index + 1]} />
        ))}
      </ListCard>
    </>
  );
}
