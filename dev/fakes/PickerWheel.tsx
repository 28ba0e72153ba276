import { useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../src/components/ui/Text';
import { MIN_TOUCH_SIZE } from '../../src/theme/metrics';

export const WHEEL_ROW_HEIGHT = MIN_TOUCH_SIZE;
export const WHEEL_PADDING = 2 * WHEEL_ROW_HEIGHT;

/** CSS properties that react-native-web passes through. It does not implement `snapToInterval`. */
const WHEEL_CSS = {
  scrollSnapType: 'y mandatory',
  maskImage: 'linear-gradient(transparent, black 40%, black 60%, transparent)',
};
const ROW_CSS = { scrollSnapAlign: 'center' };

interface PickerWheelProps {
  name: string;
  labels: readonly string[];
  index: number;
  onChange: (index: number) => void;
}

/** Selects the row that is tapped or scrolled to the center. */
export function PickerWheel({ name, labels, index, onChange }: PickerWheelProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  function selectRow(rowIndex: number): void {
    scrollViewRef.current?.scrollTo({ y: rowIndex * WHEEL_ROW_HEIGHT, animated: false });
    onChange(rowIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={name}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={() => selectRow(index)}
      onScroll={(event) =>
        onChange(Math.round(event.nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT))
      }
      style={styles.wheel}
      contentContainerStyle={styles.content}
    >
      {labels.map((label, rowIndex) => (
        <Pressable
          key={label}
          role="radio"
          aria-label={`${name} ${label}`}
          aria-checked={rowIndex === index}
          onPress={() => selectRow(rowIndex)}
          style={styles.row}
        >
          <Text
            isTabular
            variant={rowIndex === index ? 'figure' : 'heading'}
            color={rowIndex === index ? 'onSurface' : 'onSurfaceVariant'}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wheel: { flexGrow: 0, width: 76, height: WHEEL_ROW_HEIGHT + 2 * WHEEL_PADDING, ...WHEEL_CSS },
  content: { paddingVertical: WHEEL_PADDING },
  row: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center', ...ROW_CSS },
});
