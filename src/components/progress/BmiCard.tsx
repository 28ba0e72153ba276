import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { convertRangeFromMetric } from '../../domain/units/units';
import { calculateBmi, calculateNormalRangeKg, classifyBmi } from '../../domain/weight/bmi';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';
import { BmiBandBar } from './BmiBandBar';
import { BMI_LABELS } from './bmiCategories';

export function BmiCard(): ReactNode {
  const { currentWeightKg, heightCm } = useProfile();
  const { formatNumber } = useFormatter();
  const unit = useDisplayUnits().weight;
  const bmi = calculateBmi(currentWeightKg, heightCm);
  const category = classifyBmi(bmi);
  const { min, max } = convertRangeFromMetric(calculateNormalRangeKg(heightCm), unit);
  const rangeText = [min, max].map((value) => formatNumber(value, unit.decimalCount)).join('–');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Stat label="BMI" value={formatNumber(bmi, 1)} />
        <Badge label={BMI_LABELS[category]} tone={category === 'normal' ? 'success' : 'warning'} />
      </View>
      <BmiBandBar bmi={bmi} />
      <Text variant="caption" color="onSurfaceVariant">
        {`Normal for your height: ${rangeText} ${unit.symbol}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
