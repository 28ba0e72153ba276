import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';

interface MealCardHeaderProps {
  title: string;
  subtitle: string;
  /** Shown on a tile before the text. */
  icon?: IconName;
  /** Icon buttons at the end of the header. */
  children: ReactNode;
}

export function MealCardHeader({
  title,
  subtitle,
  icon,
  children,
}: MealCardHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.card,
    paddingTop: 12,
    paddingBottom: 6,
  },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row' },
});
