import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BaseUnit, Portion } from '../../domain/food/food';
import { getPortionKey } from '../../domain/food/portionOptions';
import { isUnitPortion } from '../../domain/food/serving';
import { formatPortionTitle, formatServingAmount } from '../../domain/food/servingText';
import { useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { PortionTile, TILE_MARGIN } from './PortionTile';

const UNIT_DETAILS: Record<BaseUnit, string> = { g: 'Exact weight', ml: 'Exact volume' };

interface PortionGridProps {
  portions: readonly Portion[];
  selectedPortion: Portion;
  baseUnit: BaseUnit;
  onSelect: (portion: Portion) => void;
  /** Without it, the grid has no tile for adding a portion. */
  onPressAdd?: () => void;
}

export function PortionGrid(props: PortionGridProps): ReactNode {
  const { portions, selectedPortion, baseUnit, onSelect, onPressAdd } = props;
  const { haptics } = useServices();
  const { unit } = useProfile();
  const formatter = useFormatter();
  return (
    <View role="radiogroup" aria-label="Portion" style={styles.grid}>
      {portions.map((portion) => (
        <PortionTile
          key={getPortionKey(portion)}
          title={formatPortionTitle(portion)}
          detail={
            isUnitPortion(portion)
              ? UNIT_DETAILS[baseUnit]
              : formatServingAmount({ portion, quantity: 1 }, baseUnit, unit, formatter)
          }
          isSelected={getPortionKey(portion) === getPortionKey(selectedPortion)}
          onPress={() => {
            haptics.playEffect('selection');
            onSelect(portion);
          }}
        />
      ))}
      {onPressAdd && (
        <PortionTile
          title="+ Portion"
          detail="Your own"
          accessibilityLabel="Add portion, your own"
          onPress={onPressAdd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
});
