import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 44;
const RADIUS_RATIO = 0.32;

interface TileProps {
  size?: number;
  background?: ColorName;
}

/** A decorative rounded square at the start of a row or above a title. */
export function Tile(props: TileProps & { children: ReactNode }): ReactNode {
  const { size = DEFAULT_SIZE, background = 'surfaceVariant', children } = props;
  const backgroundColor = useColors()[background];
  const borderRadius = size * RADIUS_RATIO;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

export function IconTile(props: TileProps & { icon: IconName; foreground?: ColorName }): ReactNode {
  const { icon, foreground, size = DEFAULT_SIZE, background } = props;
  return (
    <Tile size={size} background={background}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </Tile>
  );
}

export function EmojiTile(props: TileProps & { emoji: string }): ReactNode {
  const { emoji, size = DEFAULT_SIZE, background } = props;
  // Android multiplies an emoji by the alpha of the text color, and its default is translucent.
  const color = useColors().onSurface;
  return (
    <Tile size={size} background={background}>
      <NativeText allowFontScaling={false} style={{ color, fontSize: Math.round(size * 0.52) }}>
        {emoji}
      </NativeText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
