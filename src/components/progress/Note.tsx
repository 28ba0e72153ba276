import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A short explanation inside a card, such as what a missing figure needs. */
export function Note({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name="information-circle-outline" size={18} color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    gap: 8,
    marginTop: 4,
    padding: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
