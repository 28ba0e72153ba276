import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../../domain/dates/localDate';
import type { EntryGroup } from '../../domain/diary/diaryEntry';
import { formatFoodNames, formatRepeatLabel } from '../../domain/diary/diaryText';
import { sumNutrients } from '../../domain/nutrition/nutrients';
import { useFormatter } from '../../hooks/useFormatter';
import { useRepeatEntries } from '../../hooks/useRepeatEntries';
import { useToday } from '../../hooks/useToday';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

interface RepeatMealButtonProps {
  date: LocalDate;
  /** The meal of the day before `date`. */
  group: EntryGroup;
}

/** "Same as yesterday", with the foods and kcal that it adds. */
export function RepeatMealButton({ date, group }: RepeatMealButtonProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const repeatEntries = useRepeatEntries(date);
  const kcalText = formatter.formatNumber(sumNutrients(group.entries).kcal);
  const label = `${formatRepeatLabel(date, today, formatter)} · ${kcalText} kcal`;
  const foodNames = formatFoodNames(group.entries);
  return (
    <PressableScale
      aria-label={`${label}: ${foodNames}`}
      onPress={() => repeatEntries(group)}
      style={styles.button}
    >
      <Icon name="repeat" />
      <View style={styles.texts}>
        <Text variant="captionStrong">{label}</Text>
        <Text variant="footnote" color="onSurfaceVariant" numberOfLines={1}>
          {foodNames}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1 },
}));
