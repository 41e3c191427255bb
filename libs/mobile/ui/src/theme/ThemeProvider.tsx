import type { ColorScheme } from '@liasse/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useWindowDimensions } from 'react-native';

import { SheetHost } from '../sheets/SheetHost';
import { HapticsContext, type PlayHaptic } from './haptics';
import { IsLargeTextContext, IsNarrowWindowContext, ThemeContext, themes } from './theme';

const LARGE_FONT_SCALE = 1.5;
const NARROW_WINDOW_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  return (
    <ThemeContext value={themes[colorScheme]}>
      <HapticsContext value={onHaptic}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        <IsNarrowWindowContext value={width < NARROW_WINDOW_WIDTH}>
          <IsLargeTextContext value={fontScale >= LARGE_FONT_SCALE}>
            <SheetHost>{children}</SheetHost>
          </IsLargeTextContext>
        </IsNarrowWindowContext>
      </HapticsContext>
    </ThemeContext>
  );
}
