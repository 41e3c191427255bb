import type { ColorName } from '@liasse/design-tokens';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { glyphs, type IconName } from './glyphs';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A `#rrggbb` value; overrides `color`. */
  tint?: string;
  strokeWidth?: number;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
  tint,
  strokeWidth = 2,
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const Glyph = glyphs[name];
  const glyph = <Glyph size={size} color={tint ?? colors[color]} strokeWidth={strokeWidth} />;
  return label ? (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  ) : (
    <View aria-hidden>{glyph}</View>
  );
});
