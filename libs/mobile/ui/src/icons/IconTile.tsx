import type { UniverseCode } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { getTileStyle, TILE_SIZE, useTileColors, type TileColorProps } from './tile';
import { universeIcons } from './universeIcons';

export type IconTileProps = TileColorProps & { size?: number } & (
    { icon: IconName } | { icon?: IconName; universe: UniverseCode }
  );

export function IconTile({ icon, size = TILE_SIZE, ...colorProps }: IconTileProps): ReactElement {
  const { foreground, background } = useTileColors(colorProps);
  const name = icon ?? universeIcons[colorProps.universe ?? 'other'];
  return (
    <View style={getTileStyle(size, background)}>
      <Icon name={name} size={Math.round(size * 0.52)} tint={foreground} />
    </View>
  );
}
