import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateBmi, classifyBmi } from '../../domain/weight/bmi';
import type { WeightEntry } from '../../domain/weight/weightEntry';
import { useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenProgress } from '../../hooks/useOpenProgress';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useToday } from '../../hooks/useToday';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { useLatestWeightEntry } from '../../hooks/weights';
import { useStackNavigation } from '../../navigation/stack';
import { SPACING } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { IconButton } from '../ui/IconButton';
import { PressableScale } from '../ui/PressableScale';
import { QueryView } from '../ui/QueryView';
import { Text } from '../ui/Text';
import { BMI_LABELS } from './bmiCategories';

const CARD_HEIGHT = 104;
/** At a larger scale, `Underweight` is wider than the card on a narrow phone. */
const MAX_BMI_FONT_SCALE = 1.3;

function LatestWeight({ entry }: { entry: WeightEntry }): ReactNode {
  const { formatNumber } = useFormatter();
  const { unit, formatWeightValue } = useWeightFormatter();
  const bmi = calculateBmi(entry.weightKg, useProfile().heightCm);
  return (
    <View>
      <Figure value={formatWeightValue(entry.weightKg)} unit={unit.symbol} />
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_BMI_FONT_SCALE}>
        {`BMI ${formatNumber(bmi, 1)} · ${BMI_LABELS[classifyBmi(bmi)]}`}
      </Text>
    </View>
  );
}

/** Today's half-width card. It opens Progress, and its plus button opens Add weight. */
export function TodayWeightCard(): ReactNode {
  const navigation = useStackNavigation();
  const openProgress = useOpenProgress();
  const [date] = useSelectedDate();
  const isPastDate = date < useToday();
  const latestQuery = useLatestWeightEntry();
  return (
    <View style={styles.container}>
      <QueryView query={latestQuery} skeletonHeight={CARD_HEIGHT}>
        {(entry) => (
          <Card variant="list" style={styles.card}>
            <PressableScale
              accessibilityHint="Opens Progress"
              onPress={openProgress}
              style={styles.content}
            >
              <Text variant="caption" color="onSurfaceVariant">
                Weight
              </Text>
              {entry ? <LatestWeight entry={entry} /> : <Text>No weigh-ins yet</Text>}
            </PressableScale>
            <View style={styles.addButton}>
              <IconButton
                icon="add"
                variant="tonal"
                accessibilityLabel="Add weight"
                onPress={() => navigation.navigate('AddWeight', isPastDate ? { date } : undefined)}
              />
            </View>
          </Card>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 8, padding: SPACING.card },
  addButton: { position: 'absolute', top: 6, right: 6 },
});
