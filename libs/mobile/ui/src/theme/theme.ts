import {
  colors,
  heights,
  motion,
  radius,
  spacing,
  typography,
  type ColorScheme,
  type Colors,
} from '@liasse/design-tokens';
import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

const scales = { heights, motion, radius, spacing, typography };

export type Theme = typeof scales & { colorScheme: ColorScheme; colors: Colors };

export const themes: Record<ColorScheme, Theme> = {
  light: { ...scales, colorScheme: 'light', colors: colors.light },
  dark: { ...scales, colorScheme: 'dark', colors: colors.dark },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that selects the style sheet of the current colour scheme. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}

// Every row reads these, and `useWindowDimensions` would add a listener for each call.
export const IsNarrowWindowContext = createContext(false);
export const IsLargeTextContext = createContext(false);

export function useIsNarrowWindow(): boolean {
  return useContext(IsNarrowWindowContext);
}

/** True when the system text size calls for stacking what normally sits side by side. */
export function useIsLargeText(): boolean {
  return useContext(IsLargeTextContext);
}
