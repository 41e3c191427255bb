import { useHaptics } from '@liasse/ui';
import { useEffect, useRef } from 'react';

/** Plays a tick when `isComplete` turns true, but not when it starts true. */
export function useCompletionHaptic(isComplete: boolean): void {
  const playHaptic = useHaptics();
  const wasComplete = useRef(isComplete);

  useEffect(() => {
    if (isComplete && !wasComplete.current) playHaptic?.('success');
    wasComplete.current = isComplete;
  }, [isComplete, playHaptic]);
}
