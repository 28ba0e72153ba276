import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWidthClass } from '../../hooks/useWidthClass';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { PressableScale, type PressHandler } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { EmojiTile } from '../ui/Tile';

/** Matches `155 kcal` and `13 g protein`, which must not break across lines. */
const FIGURE_UNIT_PATTERN = / (kcal|g protein)/g;
const NARROW_TILE_SIZE = 34;

export interface ResultRowProps {
  emoji: string;
  name: string;
  description?: string;
  detail: string;
  /** Shows `detail` as something that the user has to resolve. */
  isIncomplete?: boolean;
  /** How many times the row was logged on this screen. */
  addedCount?: number;
  onPress: PressHandler;
  accessory?: ReactNode;
  testID?: string;
}

/** A food in a search list. The description follows the name on its line when it fits. */
export function ResultRow(props: ResultRowProps): ReactNode {
  const { name, description, detail, isIncomplete, addedCount = 0 } = props;
  const styles = useStyles();
  const widthClass = useWidthClass();
  const labelParts = [name, description, detail, addedCount > 0 && `${addedCount} added`];
  return (
    <View testID={props.testID} style={styles.row}>
      <PressableScale
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={props.onPress}
        style={styles.main}
      >
        <View>
          <EmojiTile
            emoji={props.emoji}
            size={widthClass === 'narrow' ? NARROW_TILE_SIZE : undefined}
            background={addedCount > 0 ? 'successContainer' : 'surfaceVariant'}
          />
          {addedCount > 0 && (
            <View style={styles.badge}>
              {addedCount === 1 ? (
                <Icon name="checkmark" size={13} color="surface" />
              ) : (
                <Text variant="tabLabel" color="surface">
                  {addedCount}
                </Text>
              )}
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <View style={styles.titles}>
            <Text variant="bodyStrong" style={styles.title}>
              {name}
            </Text>
            {description ? (
              <Text variant="footnote" color="onSurfaceVariant" style={styles.title}>
                {description}
              </Text>
            ) : null}
          </View>
          <Text
            variant={widthClass === 'regular' ? 'caption' : 'footnote'}
            color={isIncomplete ? 'warning' : 'onSurfaceVariant'}
          >
            {detail.replace(FIGURE_UNIT_PATTERN, (unit) => unit.replaceAll(' ', '\u00a0'))}
          </Text>
        </View>
      </PressableScale>
      {props.accessory}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 12, paddingRight: 10 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  title: { flexShrink: 1 },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
}));
