import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Text } from '../ui/Text';

interface MealCardHeaderProps {
  title: string;
  subtitle: string;
  /** Icon buttons at the end of the header. */
  children: ReactNode;
}

export function MealCardHeader({ title, subtitle, children }: MealCardHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.card,
    paddingTop: 12,
    paddingBottom: 6,
  },
  texts: { flex: 1 },
});
