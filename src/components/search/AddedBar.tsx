import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sumNutrients } from '../../domain/nutrition/nutrients';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../navigation/stack';
import { BUTTON_HEIGHT, RADII } from '../../theme/metrics';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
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
      <PressableScale aria-label="Undo" onPress={log.undoLastAddition} style={styles.undo}>
        <Icon name="arrow-undo-outline" />
        <Text variant="tabLabel">Undo</Text>
      </PressableScale>
      <View style={styles.total}>
        <Text
          variant="bodyStrong"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_FONT_SCALES.figure}
          style={styles.summary}
        >
          {summary}
        </Text>
        <Button label="Done" onPress={() => navigation.popToTop()} style={styles.done} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 8 },
  undo: {
    width: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceVariant,
  },
  total: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADII.button,
    backgroundColor: colors.primary,
  },
  summary: { flex: 1, alignSelf: 'center', paddingLeft: 16, paddingVertical: 6 },
  done: { paddingHorizontal: 16 },
}));
