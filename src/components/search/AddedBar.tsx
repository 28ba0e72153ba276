import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sumNutrients } from '../../domain/nutrition/nutrients';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../navigation/stack';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import type { SearchLog } from './useSearchLog';

/** The running total of what was added. Undo is here because a toast would cover the results. */
export function AddedBar({ log }: { log: SearchLog }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { formatNumber } = useFormatter();
  const { addedEntries } = log;
  const verb = addedEntries.every((entry) => entry.status === 'planned') ? 'planned' : 'added';
  const kcalText = `${formatNumber(sumNutrients(addedEntries).kcal)} kcal`;
  const summary = `${addedEntries.length} ${verb} · ${kcalText}`;
  return (
    <View style={styles.bar}>
      <Button label="Undo" variant="tonal" onPress={log.undoLastAddition} />
      <View style={styles.total}>
        <Text variant="bodyStrong" color="onPrimary" style={styles.summary}>
          {summary}
        </Text>
        <Button label="Done" onPress={() => navigation.popToTop()} style={styles.done} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 8 },
  total: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADII.button,
    backgroundColor: colors.primary,
  },
  summary: { flex: 1, alignSelf: 'center', paddingLeft: 16, paddingVertical: 6 },
  done: { paddingHorizontal: 18 },
}));
