import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import type { LocalDate } from '../../domain/dates/localDate';
import { SPACING } from '../../theme/metrics';

/** A column of entry cards. Rows animate when the day is edited, but not when `date` changes. */
export function DaySections({
  date,
  children,
}: {
  date: LocalDate;
  children: ReactNode;
}): ReactNode {
  return (
    <LayoutAnimationConfig key={date} skipEntering>
      <View style={styles.sections}>{children}</View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.cardGap },
});
