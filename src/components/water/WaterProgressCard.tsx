import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/dates/localDate';
import {
  calculateGlassFractions,
  calculateRemainingWaterMl,
  GLASS_ML,
} from '../../domain/water/waterProgress';
import { useProfile } from '../../hooks/profile';
import { useVolumeFormatter } from '../../hooks/useVolumeFormatter';
import { useLogGlass, useLogWaterWithUndo } from '../../hooks/water';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CustomAmountSheet } from './CustomAmountSheet';
import { GlassGrid } from './GlassGrid';
import { WaterGoalSheet } from './WaterGoalSheet';
import { WaterTotal } from './WaterTotal';

interface WaterProgressCardProps {
  date: LocalDate;
  totalMl: number;
}

export function WaterProgressCard({ date, totalMl }: WaterProgressCardProps): ReactNode {
  const profile = useProfile();
  const formatVolume = useVolumeFormatter();
  const logWater = useLogWaterWithUndo(date);
  const logGlass = useLogGlass(date);
  const [openSheet, setOpenSheet] = useState<'amount' | 'goal' | null>(null);
  const glassMl = GLASS_ML[profile.unit];
  const fractions = calculateGlassFractions(totalMl, profile);
  const fullGlassCount = fractions.filter((fraction) => fraction === 1).length;
  const remainingMl = calculateRemainingWaterMl(totalMl, profile);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Card variant="main" style={styles.card}>
      <View>
        <View style={styles.row}>
          <View style={styles.text}>
            <WaterTotal variant="display" totalMl={totalMl} />
          </View>
          <IconButton
            icon="create-outline"
            variant="tonal"
            accessibilityLabel="Edit water goal"
            onPress={() => setOpenSheet('goal')}
          />
        </View>
        {remainingMl > 0 ? (
          <Text color="onSurfaceVariant">
            {fullGlassCount} of {fractions.length} glasses · {formatVolume(remainingMl)} to go
          </Text>
        ) : (
          <View style={styles.row}>
            <Icon name="checkmark-circle" size={18} color="success" />
            <Text variant="bodyStrong" color="success" style={styles.text}>
              Goal reached{remainingMl < 0 && ` · ${formatVolume(-remainingMl)} extra`}
            </Text>
          </View>
        )}
      </View>
      <GlassGrid fractions={fractions} onPress={logGlass} />
      <View style={styles.buttons}>
        <Button label={`+${formatVolume(glassMl)}`} onPress={logGlass} style={styles.glassButton} />
        <Button
          label="Custom amount"
          variant="tonal"
          onPress={() => setOpenSheet('amount')}
          style={styles.customButton}
        />
      </View>
      {openSheet === 'amount' && <CustomAmountSheet onSubmit={logWater} onClose={closeSheet} />}
      {openSheet === 'goal' && <WaterGoalSheet onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.mainCard },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  glassButton: { flexGrow: 8, paddingHorizontal: 10 },
  customButton: { flexGrow: 1, paddingHorizontal: 12 },
});
