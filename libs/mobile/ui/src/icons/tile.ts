import {
  getTileColors,
  mixColors,
  universeColors,
  type ColorPair,
  type UniverseCode,
} from '@liasse/design-tokens';
import type { ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tones';

export const TILE_SIZE = 38;

export interface TileColorProps {
  universe?: UniverseCode;
  /** A `#rrggbb` value. */
  color?: string;
  tone?: Tone;
  /** Grey, as for an empty universe; overrides the other colour props. */
  muted?: boolean;
}

export function useTileColors({ universe, color, tone, muted }: TileColorProps): ColorPair {
  const { colors, colorScheme } = useTheme();
  const grey = mixColors(colors.surface, colors.text, colorScheme === 'dark' ? 0.12 : 0.07);
  const baseColor = color ?? (universe && universeColors[universe]);
  if (muted) {
    return { foreground: mixColors(colors.fieldBorder, colors.textMuted, 0.4), background: grey };
  }
  if (tone) {
    const { foreground, background } = toneColors[tone];
    return { foreground: colors[foreground], background: colors[background] };
  }
  return baseColor
    ? getTileColors(baseColor, colorScheme)
    : { foreground: colors.text, background: grey };
}

export function getTileStyle(size: number, backgroundColor: string): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: Math.round(size * 0.27),
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
