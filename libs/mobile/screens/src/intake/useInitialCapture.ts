import { usePlatform, type LocalFile } from '@liasse/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAppNavigation } from '../navigation/types';

interface CaptureOptions<Result> {
  /** Opens the system picker or the scanner. */
  capture: () => Promise<Result>;
  isCancelled: (result: Result) => boolean;
  /** The files that the screen has not queued are deleted when it closes. */
  getFiles: (result: Result) => LocalFile[];
  onResult: (result: Result) => void;
}

/** Captures as the screen opens, and closes the screen if the user cancels that first capture. */
export function useInitialCapture<Result>({
  capture,
  isCancelled,
  getFiles,
  onResult,
}: CaptureOptions<Result>): UseMutationResult<Result, Error, void> {
  const navigation = useAppNavigation();
  const { fileStore } = usePlatform();
  const hasStarted = useRef(false);
  const capturedFiles = useRef<LocalFile[]>([]);
  const mutation = useMutation({
    mutationFn: capture,
    onSuccess: (result) => {
      capturedFiles.current.push(...getFiles(result));
      onResult(result);
    },
  });

  useEffect(() => {
    const files = capturedFiles.current;
    return () => files.forEach((file) => void fileStore.deleteTemporaryFile(file));
  }, [fileStore]);

  useEffect(() => {
    if (hasStarted.current) return;
    hasStarted.current = true;
    mutation.mutate(undefined, {
      onSuccess: (result) => isCancelled(result) && navigation.goBack(),
    });
  });

  return mutation;
}
