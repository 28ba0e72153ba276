import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Food } from '../../domain/food/food';
import { formatPortionTitle, formatServingAmount } from '../../domain/food/servingText';
import type { UnitSystem } from '../../domain/units/units';
import { useRemoveCustomPortionWithUndo } from '../../hooks/foods';
import { useFormatter } from '../../hooks/useFormatter';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface CustomPortionListProps {
  food: Food;
  unitSystem: UnitSystem;
}

export function CustomPortionList({ food, unitSystem }: CustomPortionListProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const removePortion = useRemoveCustomPortionWithUndo();
  const customPortions = food.portions.filter((portion) => portion.isCustom);
  if (customPortions.length === 0) return null;
  return (
    <View style={styles.list}>
      {customPortions.map((portion) => (
        <ListRow
          key={portion.id}
          title={formatPortionTitle(portion)}
          value={formatServingAmount(
            { portion, quantity: 1 },
            food.baseUnit,
            unitSystem,
            formatter,
          )}
          accessory={
            <IconButton
              icon="trash-outline"
              variant="plain"
              accessibilityLabel={`Remove ${portion.label}`}
              onPress={() => removePortion({ food, portion })}
            />
          }
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { borderRadius: RADII.button, backgroundColor: colors.surfaceVariant },
}));
