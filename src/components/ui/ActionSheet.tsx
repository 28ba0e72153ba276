import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { IconTile } from './Tile';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu in a `Sheet`. Choosing an action calls `onClose`, then the action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions.map((action) => {
          const tone = TONES[action.isDestructive ? 'error' : 'neutral'];
          return (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={tone.foreground}
              subtitle={action.description}
              leading={<IconTile icon={action.icon} size={40} {...tone} />}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.screen },
});
