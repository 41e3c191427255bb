import { usePlatform } from '@liasse/core';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onOpen` when the server's verification or reset page leads back to the app. */
export function useSignInLink(onOpen: () => void): void {
  const { links } = usePlatform();
  const handleUrl = useEffectEvent((url: string) => {
    if (url.startsWith('liasse://sign-in')) onOpen();
  });
  useEffect(() => links.subscribe((url) => handleUrl(url)), [links]);
}
