import { startTransition, useEffect, useState } from 'react';

/** True until the first frame with content has been drawn, so that off-screen content can wait. */
export function useIsFirstFrame(hasContent = true): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);

  useEffect(() => {
    if (!hasContent) return undefined;
    const frameId = requestAnimationFrame(() => startTransition(() => setIsFirstFrame(false)));
    return () => cancelAnimationFrame(frameId);
  }, [hasContent]);

  return isFirstFrame;
}
