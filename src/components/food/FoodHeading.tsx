import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { EmojiTile } from '../ui/Tile';

/** Longer names take a smaller style, so that the portions stay on screen. */
const MAX_TITLE_LENGTH = 22;

interface FoodHeadingProps {
  name: string;
  emoji: string;
  summary: string;
}

export function FoodHeading({ name, emoji, summary }: FoodHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <EmojiTile emoji={emoji} size={56} background="surface" />
      <View style={styles.texts}>
        <Text role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {summary}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1, justifyContent: 'center' },
});
