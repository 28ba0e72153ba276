import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ListOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  accessibilityLabel: string;
  options: readonly ListOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A column of large cards of which one is selected. */
export function OptionList<Value extends string>(props: OptionListProps<Value>): ReactNode {
  const { accessibilityLabel, options, value, onChange } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.list}>
      {options.map((option) => (
        <PressableScale
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.label}
          accessibilityHint={option.description}
          onPress={() => {
            haptics.playEffect('selection');
            onChange(option.value);
          }}
          style={[styles.option, option.value === value && styles.selected]}
        >
          {option.leading}
          <View style={styles.texts}>
            <Text variant="heading">{option.label}</Text>
            {option.description ? (
              <Text variant="caption" color="onSurfaceVariant">
                {option.description}
              </Text>
            ) : null}
          </View>
          <View style={styles.mark}>
            {option.value === value && <Icon name="checkmark-circle" size={28} />}
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.cardGap },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  selected: { borderColor: colors.primary },
  texts: { flex: 1 },
  mark: { width: 28 },
}));
