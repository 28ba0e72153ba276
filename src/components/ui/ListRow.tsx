import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Icon } from './Icon';
import { PressableScale, type PressHandler } from './PressableScale';
import { Text } from './Text';

export type RowActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface ListRowProps extends RowActionProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** A tile before the text. */
  leading?: ReactNode;
  /** Text at the end of the row. */
  value?: string;
  /** Marks a row that opens an editor or another screen. */
  hasChevron?: boolean;
  /** A control after the row. It is a sibling of the pressable area, with its own focus. */
  accessory?: ReactNode;
  onPress?: PressHandler;
  accessibilityLabel?: string;
  /** False when an enclosing control carries the label. */
  isAccessible?: boolean;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleColor, subtitle, leading, value, hasChevron, accessory, onPress } = props;
  const accessibilityProps = {
    'aria-label': props.accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', '),
    accessibilityActions: props.accessibilityActions,
    onAccessibilityAction: props.onAccessibilityAction,
  };
  const groupProps = { accessible: true, role: 'group', ...accessibilityProps } as const;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={subtitle ? styles.titleWithSubtitle : styles.title}>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            variant={hasChevron ? 'body' : 'bodyStrong'}
            color={hasChevron ? 'onSurfaceVariant' : 'onSurface'}
            style={styles.value}
          >
            {value}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />}
    </>
  );
  return (
    <View style={styles.row} testID={props.testID}>
      {onPress ? (
        <PressableScale onPress={onPress} style={styles.main} {...accessibilityProps}>
          {content}
        </PressableScale>
      ) : (
        <View style={styles.main} {...(props.isAccessible === false ? {} : groupProps)}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACING.card },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  // Sized by its text, so that a value that does not fit wraps under it.
  title: { flexGrow: 1, maxWidth: '100%' },
  titleWithSubtitle: { flexGrow: 1, flexBasis: '45%' },
  value: { maxWidth: '100%' },
});
