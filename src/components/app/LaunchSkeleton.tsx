import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const CARD_HEIGHTS = [70, 158, 104, 74];

/** The outline of Today, shown to a returning user while the database opens or migrates. */
export function LaunchSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Text variant="title" style={styles.title}>
        Oatmile
      </Text>
      {CARD_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: SPACING.cardGap, paddingHorizontal: SPACING.screen },
  title: { marginTop: 12, marginBottom: 6 },
});
