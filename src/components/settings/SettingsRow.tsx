import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { PressHandler } from '../ui/PressableScale';
import { IconTile } from '../ui/Tile';

const TILE_SIZE = 36;

interface SettingsRowProps {
  icon: IconName;
  iconColor?: ColorName;
  tileColor?: ColorName;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  /** Adds a chevron. Without it the row only states a fact. */
  onPress?: PressHandler;
}

export function SettingsRow(props: SettingsRowProps): ReactNode {
  const { icon, iconColor, tileColor, ...rowProps } = props;
  const tile = (
    <IconTile icon={icon} size={TILE_SIZE} foreground={iconColor} background={tileColor} />
  );
  return <ListRow {...rowProps} leading={tile} hasChevron={props.onPress !== undefined} />;
}
