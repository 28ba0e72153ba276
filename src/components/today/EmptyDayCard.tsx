import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenFoodSearch } from '../../hooks/useOpenFoodSearch';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** With less room than this for the text, the button wraps to its own line. */
const MIN_TEXT_WIDTH = 160;

export function EmptyDayCard(): ReactNode {
  const openFoodSearch = useOpenFoodSearch();
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="heading">Nothing logged yet</Text>
        <Text variant="caption" color="onSurfaceVariant">
          Just type it, like “2 eggs”.
        </Text>
      </View>
      <Button label="Add a meal" icon="add" size="small" onPress={() => openFoodSearch()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  texts: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
});
