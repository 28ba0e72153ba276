import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SHADOWS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

/** Half of the gap between tiles. A flex `gap` would not leave three exact thirds. */
export const TILE_MARGIN = 3;

interface PortionTileProps {
  title: string;
  detail: string;
  /** Undefined for a tile that is a button instead of an option. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** Takes a third of its row, or more when `title` needs it. */
export function PortionTile(props: PortionTileProps): ReactNode {
  const { title, detail, isSelected, onPress } = props;
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <PressableScale
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-checked={isSelected}
        aria-label={props.accessibilityLabel ?? `${title}, ${detail}`}
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <Text variant="captionStrong" align="center">
          {title}
        </Text>
        <Text variant="footnote" color="onSurfaceVariant" align="center">
          {detail}
        </Text>
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flexGrow: 1, minWidth: '33.3%', maxWidth: '100%', padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  selected: { borderColor: colors.primary },
}));
