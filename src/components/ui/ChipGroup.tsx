import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The fill of unselected chips: `surface` on the screen, `surfaceVariant` on a card. */
  fill?: 'surface' | 'surfaceVariant';
}

/** A row of chips of which one is selected. */
export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>): ReactNode {
  const { accessibilityLabel, options, value, onChange, fill = 'surface' } = props;
  const colors = useColors();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => {
              haptics.playEffect('selection');
              onChange(option.value);
            }}
            style={[styles.chip, { backgroundColor: colors[isSelected ? 'primary' : fill] }]}
          >
            <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'onSurface'}>
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
