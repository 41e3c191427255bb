import { useTheme } from '@liasse/ui';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

/** Keeps the background behind a screen transition in the app's colours. */
export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, colorScheme],
  );
}
