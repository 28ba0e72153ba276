import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sumNutrients } from '../../domain/nutrition/nutrients';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../navigation/stack';
import { BUTTON_HEIGHT, RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { PressableScale } from '../ui/PressableScale';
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
      <PressableScale
        aria-label="Done"
        accessibilityHint={summary}
        onPress={() => navigation.popToTop()}
        style={styles.done}
      >
        <Text variant="bodyStrong" color="onPrimary" style={styles.summary}>
          {summary}
        </Text>
        <Text variant="button" color="onPrimary">
          Done
        </Text>
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 8 },
  done: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.button,
    backgroundColor: colors.primary,
  },
  summary: { flex: 1 },
}));
