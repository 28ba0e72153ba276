import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import type { RowActionProps } from './ListRow';
import { Text } from './Text';

const DELETE_THRESHOLD = 80;

interface SwipeToDeleteProps {
  onDelete: () => unknown;
  /** Spread `actionProps` on the row, so that screen readers offer the Delete action. */
  children: (actionProps: RowActionProps) => ReactNode;
}

/** Deletes on a swipe to the left. In a `FlashList`, give it `key={item.id}`. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function handleSwipe(): Promise<void> {
    await onDelete();
    // The row is still mounted only when the deletion failed or was cancelled.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-outline" color="error" />
          <Text variant="captionStrong" color="error">
            Delete
          </Text>
        </View>
      )}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: 'Delete' }],
        onAccessibilityAction: () => onDelete(),
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    // The inset keeps the fill from showing at the antialiased edges of a closed row.
    margin: 1,
    paddingHorizontal: SPACING.mainCard,
    backgroundColor: colors.errorContainer,
  },
}));
