import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAppNavigation } from '../navigation/types';

interface CaptureOptions<Result> {
  /** Opens the system picker or the scanner. */
  capture: () => Promise<Result>;
  isCancelled: (result: Result) => boolean;
  onResult: (result: Result) => void;
}

/** Captures as the screen opens, and closes the screen if the user cancels that first capture. */
export function useInitialCapture<Result>({
  capture,
  isCancelled,
  onResult,
}: CaptureOptions<Result>): UseMutationResult<Result, Error, void> {
  const navigation = useAppNavigation();
  const hasStarted = useRef(false);
  const mutation = useMutation({ mutationFn: capture, onSuccess: (result) => onResult(result) });

  useEffect(() => {
    if (hasStarted.current) return;
    hasStarted.current = true;
    mutation.mutate(undefined, {
      onSuccess: (result) => isCancelled(result) && navigation.goBack(),
    });
  });

  return mutation;
}
