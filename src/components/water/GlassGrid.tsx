import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableScale, type PressHandler } from '../ui/PressableScale';
import { GLASS_ASPECT_RATIO, WaterGlass } from './WaterGlass';

const MIN_COLUMN_COUNT = 3;

/** Spreads 2 to 26 glasses evenly over at most 3 rows, so that the card's height varies little. */
function calculateColumnCount(glassCount: number): number {
  if (glassCount <= 6) return Math.max(MIN_COLUMN_COUNT, glassCount);
  return Math.ceil(glassCount / (glassCount <= 16 ? 2 : 3));
}

interface GlassGridProps {
  fractions: readonly number[];
  onPress: PressHandler;
}

/** The whole grid is one button, since single glasses can be smaller than a touch target. */
export function GlassGrid({ fractions, onPress }: GlassGridProps): ReactNode {
  // Rounded down, because a row that sums to just over 100 % wraps early.
  const widthPercent = Math.floor(1000 / calculateColumnCount(fractions.length)) / 10;
  const firstEmptyIndex = fractions.indexOf(0);
  return (
    <PressableScale
      aria-label="Add a glass"
      onPress={onPress}
      style={[styles.grid, fractions.length < MIN_COLUMN_COUNT && styles.centered]}
    >
      {fractions.map((fraction, index) => (
        <View key={index} aria-hidden style={[styles.cell, { width: `${widthPercent}%` }]}>
          <View style={styles.glass}>
            <WaterGlass fraction={fraction} hasPlusSign={index === firstEmptyIndex} />
          </View>
        </View>
      ))}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -6 },
  centered: { justifyContent: 'center' },
  cell: { alignItems: 'center' },
  glass: { width: '76%', aspectRatio: GLASS_ASPECT_RATIO },
});
