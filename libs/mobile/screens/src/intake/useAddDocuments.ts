import type { Document } from '@liasse/api-client';
import { createUuid, usePlatform } from '@liasse/core';
import { useUploadResults, type UploadPreset } from '@liasse/features';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppNavigation } from '../navigation/types';

export interface AddDocumentsOptions {
  preset?: UploadPreset;
  /**
   * Receives the confirmed documents, duplicates included, when the calling screen is focused
   * again; then each upload confirmed later, for as long as that screen is mounted.
   */
  onAdded?: (documents: Document[]) => void;
}

interface AddDocuments {
  startUpload: (options?: AddDocumentsOptions) => void;
  startScan: (options?: AddDocumentsOptions) => void;
}

interface BatchListener {
  batchId: string;
  onAdded: (documents: Document[]) => void;
  reportedCount: number;
}

export function useAddDocuments(): AddDocuments {
  const navigation = useAppNavigation();
  const { cryptography } = usePlatform();
  const results = useUploadResults();
  const listeners = useRef<BatchListener[]>([]);

  useFocusEffect(
    useCallback(() => {
      for (const listener of listeners.current) {
        const batchResults = results.filter(({ batchId }) => batchId === listener.batchId);
        const newResults = batchResults.slice(listener.reportedCount);
        listener.reportedCount = batchResults.length;
        if (newResults.length > 0) listener.onAdded(newResults.map(({ document }) => document));
      }
    }, [results]),
  );

  function openForm(name: 'Upload' | 'Scan', { preset, onAdded }: AddDocumentsOptions = {}): void {
    const batchId = createUuid(cryptography);
    if (onAdded) listeners.current.push({ batchId, onAdded, reportedCount: 0 });
    navigation.navigate(name, { batchId, preset });
  }

  return {
    startUpload: (options) => openForm('Upload', options),
    startScan: (options) => openForm('Scan', options),
  };
}
