import type { KeyValueStore } from '@liasse/core';

/** Flags that outlive a sign-out and are deleted with the app. */
export type InstallationStore = Pick<KeyValueStore, 'getString' | 'setString'>;
