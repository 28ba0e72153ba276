import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOOD_EMOJI_KEYWORDS } from '../../domain/food/foodEmoji';
import { PressableScale } from '../ui/PressableScale';
import { Sheet } from '../ui/Sheet';
import { EmojiTile } from '../ui/Tile';

interface EmojiSheetProps {
  selectedEmoji: string;
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export function EmojiSheet({ selectedEmoji, onSelect, onClose }: EmojiSheetProps): ReactNode {
  return (
    <Sheet title="Choose an icon" onClose={onClose}>
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {Object.entries(FOOD_EMOJI_KEYWORDS).map(([emoji, [label]]) => (
          <PressableScale
            key={emoji}
            role="radio"
            aria-checked={emoji === selectedEmoji}
            aria-label={label}
            onPress={() => {
              onSelect(emoji);
              onClose();
            }}
            style={styles.cell}
          >
            <EmojiTile
              emoji={emoji}
              background={emoji === selectedEmoji ? 'primary' : 'surfaceVariant'}
            />
          </PressableScale>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.6%', alignItems: 'center', paddingVertical: 5 },
});
