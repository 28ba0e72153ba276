import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportPlan } from '../../../domain/weightImport/importPlan';
import type { SkippedRow } from '../../../domain/weightImport/resolveRows';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { ChipGroup } from '../../ui/ChipGroup';
import { ListCardItem } from '../../ui/ListCardItem';
import { SectionHeader } from '../../ui/SectionHeader';
import { ImportRow, type ImportItem } from './ImportRow';

interface ImportRowListProps {
  plan: ImportPlan;
  skippedRows: readonly SkippedRow[];
  shouldReplace: boolean;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** Lists the new, conflicting or skipped rows of a file, with a chip for each group that has any. */
export function ImportRowList(props: ImportRowListProps): ReactNode {
  const { plan, skippedRows, shouldReplace, children } = props;
  const { formatNumber } = useFormatter();
  const [groupIndex, setGroupIndex] = useState(0);
  const groups = [
    { label: 'new', items: plan.newReadings },
    { label: 'different', items: plan.conflicts },
    { label: 'skipped', items: skippedRows },
  ].filter((group) => group.items.length > 0);
  const groupOptions = groups.map((group, index) => ({
    value: index,
    label: `${formatNumber(group.items.length)} ${group.label}`,
  }));
  const items: readonly ImportItem[] = groups[groupIndex]?.items ?? [];

  return (
    <FlashList
      data={items}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {groupOptions.length > 1 ? (
            <ChipGroup
              accessibilityLabel="Rows to show"
              options={groupOptions}
              value={groupIndex}
              onChange={setGroupIndex}
            />
          ) : (
            groupOptions[0] && <SectionHeader title={groupOptions[0].label} />
          )}
        </View>
      }
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
          <ImportRow item={item} shouldReplace={shouldReplace} />
        </ListCardItem>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap, paddingBottom: SPACING.cardGap },
});
