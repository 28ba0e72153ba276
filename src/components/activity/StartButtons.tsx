import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveActivity } from '../../hooks/recording';
import { useOpenActivity, useStartTracking } from '../../hooks/trackingNavigation';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';

/** Only one activity can be unsaved. While there is one, a single button leads back to it. */
export function StartButtons(): ReactNode {
  const { data: activeActivity } = useActiveActivity();
  const startTracking = useStartTracking();
  const openActivity = useOpenActivity();

  if (activeActivity) {
    const { id, type, state } = activeActivity;
    return (
      <Button
        label={`Back to your ${type}`}
        icon="navigate"
        onPress={() => openActivity(id, state)}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label="Start run"
        icon="play"
        onPress={() => startTracking('run')}
        style={styles.button}
      />
      <Button
        label="Start walk"
        icon="walk-outline"
        variant="surface"
        onPress={() => startTracking('walk')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
  button: { flexGrow: 1, minWidth: '48%' },
});
