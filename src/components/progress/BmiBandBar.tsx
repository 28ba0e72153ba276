import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  BMI_BANDS,
  BMI_CATEGORIES,
  calculateBandFraction,
  classifyBmi,
  type BmiCategory,
} from '../../domain/weight/bmi';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles, useColors } from '../../theme/useTheme';
import { BMI_LABELS } from './bmiCategories';
import { AxisLabel } from './chart/AxisLabel';

const BAND_COLORS: Record<BmiCategory, ColorName> = {
  underweight: 'water',
  normal: 'success',
  overweight: 'carbs',
  obese: 'protein',
};

/** Laid out inside its own band, so that it never overlaps the band of another category. */
function BandMarker({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={{ flexGrow: fraction }} />
      <View style={styles.marker} />
      <View style={{ flexGrow: 1 - fraction }} />
    </>
  );
}

export function BmiBandBar({ bmi }: { bmi: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { formatTrimmedNumber } = useFormatter();
  const currentCategory = classifyBmi(bmi);
  return (
    <View
      accessible
      role="img"
      aria-label={`BMI scale, with the marker in the ${BMI_LABELS[currentCategory]} band`}
      style={styles.bar}
    >
      {BMI_CATEGORIES.map((category, index) => {
        const { min, max } = BMI_BANDS[category];
        return (
          <View key={category} style={{ flex: max - min }}>
            <View style={[styles.band, { backgroundColor: colors[BAND_COLORS[category]] }]}>
              {category === currentCategory && <BandMarker fraction={calculateBandFraction(bmi)} />}
            </View>
            {index > 0 && (
              <AxisLabel align="center" style={styles.boundLabel}>
                {formatTrimmedNumber(min, 1)}
              </AxisLabel>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 2, paddingTop: 6 },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 8,
    paddingHorizontal: 3,
    borderRadius: 4,
  },
  marker: {
    width: 8,
    height: 24,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.onSurface,
  },
  boundLabel: { width: 36, marginLeft: -19, marginTop: 8 },
}));
