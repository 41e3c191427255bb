import { colors, type ColorScheme } from './colors';

export interface ColorPair {
  foreground: string;
  background: string;
}

export function parseHexChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns `overlay` drawn at `opacity` (0 to 1) over `base`. Colours are `#rrggbb`. */
export function mixColors(base: string, overlay: string, opacity: number): string {
  const overlayChannels = parseHexChannels(overlay);
  const channels = parseHexChannels(base).map((channel, index) =>
    Math.round(channel + ((overlayChannels[index] ?? 0) - channel) * opacity),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function getTileColors(color: string, colorScheme: ColorScheme): ColorPair {
  const { surface } = colors[colorScheme];
  return colorScheme === 'dark'
    ? { foreground: mixColors(color, '#ffffff', 0.5), background: mixColors(surface, color, 0.2) }
    : { foreground: color, background: mixColors(surface, color, 0.12) };
}
