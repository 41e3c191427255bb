import type { Document } from '@liasse/api-client';
import { createUuid, usePlatform } from '@liasse/core';
import { useUploadResults, type UploadPreset } from '@liasse/features';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppNavigation } from '../navigation/types';

export interface AddDocumentsOptions {
  preset?: UploadPreset;
  /**
   * Receives all of the batch's confirmed documents, duplicates included, when the calling screen
   * is focused again, and after each later confirmation for as long as that screen is mounted.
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
        if (batchResults.length === listener.reportedCount) continue;
        listener.reportedCount = batchResults.length;
        listener.onAdded(batchResults.map(({ document }) => document));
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
