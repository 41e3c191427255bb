import type { ColorScheme } from '@liasse/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { SheetHost } from '../sheets/SheetHost';
import { HapticsContext, type PlayHaptic } from './haptics';
import { ThemeContext, themes } from './theme';

export interface ThemeProviderProps {
  colorScheme: ColorScheme;
  onHaptic?: PlayHaptic;
  children: ReactNode;
}

/** Provides the theme and a root `SheetHost`. Requires a `SafeAreaProvider` above it. */
export function ThemeProvider({
  colorScheme,
  onHaptic,
  children,
}: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={themes[colorScheme]}>
      <HapticsContext value={onHaptic}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        <SheetHost>{children}</SheetHost>
      </HapticsContext>
    </ThemeContext>
  );
}
