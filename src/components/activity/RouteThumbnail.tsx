import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { THUMBNAIL_EXTENT } from '../../domain/tracking/routeThumbnail';
import { useColors } from '../../theme/useTheme';
import { Tile } from '../ui/Tile';

const TILE_SIZE = 44;
const MARGIN = 28;
const VIEW_BOX_SIZE = THUMBNAIL_EXTENT + 2 * MARGIN;

export function RouteThumbnail({ path }: { path: string }): ReactNode {
  const colors = useColors();
  return (
    <Tile size={TILE_SIZE}>
      <Svg
        width={TILE_SIZE}
        height={TILE_SIZE}
        viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <Path
          d={path}
          fill="none"
          stroke={colors.calories}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Tile>
  );
}
