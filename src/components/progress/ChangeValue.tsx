import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useChangeStyle } from './useChangeStyle';

/** A signed weight change with its arrow, colored by the goal's direction. */
export function ChangeValue({ changeKg }: { changeKg: number }): ReactNode {
  const { unit, formatChangeValue } = useWeightFormatter();
  const getChangeStyle = useChangeStyle();
  const { color, icon } = getChangeStyle(changeKg);
  return (
    <View style={styles.change}>
      <Text variant="bodyStrong" color={color} isTabular>
        {`${formatChangeValue(changeKg)} ${unit.symbol}`}
      </Text>
      <Icon name={icon} size={16} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    minWidth: 92,
  },
});
