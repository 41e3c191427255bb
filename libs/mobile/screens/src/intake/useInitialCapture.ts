import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAppNavigation } from '../navigation/types';

interface CaptureOptions<Result> {
  /** Opens the system picker or the scanner. */
  capture: () => Promise<Result>;
  isCancelled: (result: Result) => boolean;
  /** True if the screen opens with content, and must not capture by itself. */
  isResumed?: boolean;
}

/** Captures as the screen opens, and closes the screen if the user cancels that first capture. */
export function useInitialCapture<Result>({
  capture,
  isCancelled,
  isResumed = false,
}: CaptureOptions<Result>): UseMutationResult<Result, Error, void> {
  const navigation = useAppNavigation();
  const hasStarted = useRef(isResumed);
  const mutation = useMutation({ mutationFn: capture });

  useEffect(() => {
    if (hasStarted.current) return;
    hasStarted.current = true;
    mutation.mutate(undefined, {
      onSuccess: (result) => isCancelled(result) && navigation.goBack(),
    });
  });

  return mutation;
}
