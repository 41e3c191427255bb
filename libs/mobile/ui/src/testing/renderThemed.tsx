import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { PlayHaptic } from '../theme/haptics';
import { ThemeProvider } from '../theme/ThemeProvider';

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 50, right: 0, bottom: 34, left: 0 },
};

export function renderThemed(element: ReactElement, onHaptic?: PlayHaptic): Promise<RenderResult> {
  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={metrics}>
        <ThemeProvider colorScheme="light" onHaptic={onHaptic}>
          {children}
        </ThemeProvider>
      </SafeAreaProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
