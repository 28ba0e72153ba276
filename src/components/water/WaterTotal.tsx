import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { convertFromMetric } from '../../domain/units/units';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useVolumeFormatter } from '../../hooks/useVolumeFormatter';
import { AnimatedFigure } from '../ui/AnimatedFigure';
import { Text } from '../ui/Text';

interface WaterTotalProps {
  totalMl: number;
  variant?: 'display' | 'figure';
}

/** A day's total beside the goal: `1,500/2,450 ml`. The goal wraps as a whole. */
export function WaterTotal({ totalMl, variant }: WaterTotalProps): ReactNode {
  const { waterGoalMl } = useProfile();
  const { volume } = useDisplayUnits();
  const formatVolume = useVolumeFormatter();
  const totalAmount = convertFromMetric(totalMl, volume);
  return (
    <View style={styles.total}>
      <AnimatedFigure
        variant={variant}
        value={totalAmount}
        decimalCount={Number.isInteger(totalAmount) ? 0 : volume.decimalCount}
      />
      <Text variant={variant === 'display' ? 'body' : 'caption'} color="onSurfaceVariant">
        /{formatVolume(waterGoalMl)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 2 },
});
