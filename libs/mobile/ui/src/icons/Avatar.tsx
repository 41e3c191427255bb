import { heights } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { getInitials } from './initials';
import { getTileStyle, TILE_SIZE } from './tile';

export type AvatarProps = {
  /** A person's name or e-mail address. */
  name: string;
  size?: number;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Avatar({ name, size = TILE_SIZE, onPress, label }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = Math.round(size * 0.37);
  const circle = (
    <View
      aria-hidden
      style={[getTileStyle(size, colors.primaryContainer), { borderRadius: size / 2 }]}
    >
      <Text
        color="primary"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
  if (!onPress) {
    return circle;
  }
  const padding = Math.max(0, (heights.touchTarget - size) / 2);
  return (
    <Touchable aria-label={label} onPress={onPress} style={{ padding, marginRight: -padding }}>
      {circle}
    </Touchable>
  );
}
