import type { AppLifecycle, AppStatus } from '@liasse/core';
import { AppState } from 'react-native';

/** React Native reports "unknown" or nothing while the app launches. */
function toAppStatus(state: string | null | undefined): AppStatus {
  return state === 'background' || state === 'inactive' ? state : 'active';
}

export const lifecycle: AppLifecycle = {
  getStatus: () => toAppStatus(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(toAppStatus(state)),
    );
    return () => subscription.remove();
  },
};
