import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Divider } from './Divider';

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one row of a virtualized list, so that consecutive rows look like one `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  // The padding replaces the divider, so that a recycled row keeps its height.
  first: { paddingTop: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
