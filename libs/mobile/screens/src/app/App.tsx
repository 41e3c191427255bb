import { createI18n, resolveLanguage, startRuntime } from '@liasse/core';
import type { PlatformServices, Runtime } from '@liasse/core';
import { ThemeProvider } from '@liasse/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders, useSystemColorScheme } from './AppProviders';
import { CrashScreen, ErrorBoundary } from './ErrorBoundary';
import { SessionSwitch } from './SessionSwitch';

export function App({ services }: { services: PlatformServices }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <ErrorBoundary renderFallback={(retry) => <Fallback services={services} onRetry={retry} />}>
          <RuntimeLoader services={services} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Draws nothing until the session and the lock are known, so that no content precedes the lock. */
function RuntimeLoader({ services }: { services: PlatformServices }): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime>();
  const [startupError, setStartupError] = useState<unknown>();

  useEffect(() => {
    const startup = startRuntime(services);
    startup.then(setRuntime, setStartupError);
    return () => void startup.then(({ stop }) => stop(), setStartupError);
  }, [services]);

  if (startupError) throw startupError;
  if (!runtime) return null;
  return (
    <AppProviders runtime={runtime}>
      <SessionSwitch />
    </AppProviders>
  );
}

/** Follows the phone's settings, because the stored preferences may be what failed to load. */
function Fallback(props: { services: PlatformServices; onRetry: () => void }): ReactElement {
  const language = resolveLanguage('system', props.services.locale.getLanguageTags());
  return (
    <ThemeProvider colorScheme={useSystemColorScheme()}>
      <CrashScreen t={createI18n(language).t} onRetry={props.onRetry} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
