import { appearancePreference, RuntimeProvider, useObservable, type Runtime } from '@liasse/core';
import { ThemeProvider, type ColorScheme, type HapticKind } from '@liasse/ui';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** `ThemeProvider` hosts sheets, so it comes last: they see only the contexts above their host. */
export function AppProviders(props: { runtime: Runtime; children: ReactNode }): ReactElement {
  const { deviceStore, services } = props.runtime;
  const appearance = useObservable(deviceStore.getObservable(appearancePreference));
  const systemScheme = useSystemColorScheme();
  const playHaptic = useCallback(
    (kind: HapticKind) => services.haptics.playFeedback(kind),
    [services],
  );

  return (
    <RuntimeProvider runtime={props.runtime}>
      <ThemeProvider
        colorScheme={appearance === 'system' ? systemScheme : appearance}
        onHaptic={playHaptic}
      >
        {props.children}
      </ThemeProvider>
    </RuntimeProvider>
  );
}
