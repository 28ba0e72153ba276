import type { ReactNode } from 'react';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/Tile';

export function WaterTile({ icon = 'water' }: { icon?: IconName }): ReactNode {
  return <IconTile icon={icon} foreground="water" background="waterContainer" />;
}
