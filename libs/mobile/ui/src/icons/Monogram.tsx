import { mixColors } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { getMonogram } from './initials';
import { getTileStyle, TILE_SIZE, useTileColors, type TileColorProps } from './tile';

export interface MonogramProps extends TileColorProps {
  name: string;
  size?: number;
}

export function Monogram({ name, size = TILE_SIZE, ...colorProps }: MonogramProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = useTileColors(colorProps);
  const letters = getMonogram(name);
  const fontSize = Math.round(size * Math.min(0.42, 0.52 - letters.length * 0.065));
  // Letters need a contrast of 4.5, which some tile colours miss without this mix.
  const color = mixColors(foreground, colors.text, 0.12);
  return (
    <View aria-hidden style={getTileStyle(size, background)}>
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color, fontSize, lineHeight: fontSize * 1.3 }}
      >
        {letters}
      </Text>
    </View>
  );
}
