import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Icon } from './Icon';
import { PressableScale, type PressHandler } from './PressableScale';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end of the line. With `onPressDetail` it is a link. */
  detail?: string;
  onPressDetail?: PressHandler;
}

export function SectionHeader({ title, detail, onPressDetail }: SectionHeaderProps): ReactNode {
  const detailText = detail ? (
    <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
      {detail}
    </Text>
  ) : null;
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {onPressDetail ? (
        <PressableScale aria-label={detail} onPress={onPressDetail} style={styles.link}>
          {detailText}
          <Icon name="chevron-forward" size={13} color="onSurfaceVariant" />
        </PressableScale>
      ) : (
        detailText
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
    paddingTop: 8,
  },
  text: { flexShrink: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -10,
  },
});
