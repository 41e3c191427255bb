import { startTransition, useEffect, useState } from 'react';

/**
 * True from the first render with `contentKey` until the next frame, so that off-screen content can
 * wait. A null `contentKey` means that there is no content yet.
 */
export function useIsFirstFrame(contentKey: string | null = ''): boolean {
  const [drawnKey, setDrawnKey] = useState<string | null>(null);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setDrawnKey(contentKey)));
    return () => cancelAnimationFrame(frameId);
  }, [contentKey]);

  return drawnKey !== contentKey;
}
