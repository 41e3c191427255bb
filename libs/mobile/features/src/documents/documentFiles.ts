import type { Document } from '@liasse/api-client';
import { createUuid, usePlatform, useTransfers } from '@liasse/core';
import type { FileStore, LocalFile } from '@liasse/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { QueryClient, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useState } from 'react';

/** Leaves connections free for API calls while a list scrolls. */
const limitThumbnailDownloads = pLimit(4);

/** Not a topic: these files are deleted at launch, so their queries must not be persisted. */
const FILE_KEY = 'documentFile';

function getCacheDirectory(documentId: string): string {
  return `documents/${documentId}`;
}

export async function deleteCachedFiles(
  documentId: string,
  queryClient: QueryClient,
  fileStore: FileStore,
): Promise<void> {
  queryClient.removeQueries({ queryKey: [FILE_KEY, documentId] });
  await fileStore.deleteTemporaryPath(getCacheDirectory(documentId));
}

/** A download is cancelled when its row scrolls out of view. */
export function useThumbnailUri({
  id,
  hasThumbnail,
}: Pick<Document, 'id' | 'hasThumbnail'>): string | undefined {
  const transfers = useTransfers();
  return useQuery({
    queryKey: [FILE_KEY, id, 'thumbnail'],
    queryFn: ({ signal }) =>
      limitThumbnailDownloads(() =>
        transfers.downloadFile({
          route: `/documents/${id}/thumbnail`,
          path: `${getCacheDirectory(id)}/thumbnail.jpg`,
          signal,
        }),
      ),
    enabled: hasThumbnail,
    staleTime: Infinity,
  }).data?.uri;
}

/** The document as a PDF, downloaded once per session. `progress` is 0 to 1. */
export function useDocumentPreview(documentId: string): {
  query: UseQueryResult<LocalFile>;
  progress: number;
} {
  const transfers = useTransfers();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: [FILE_KEY, documentId, 'preview'],
    queryFn: ({ signal }) =>
      transfers.downloadFile({
        route: `/documents/${documentId}/preview`,
        path: `${getCacheDirectory(documentId)}/preview.pdf`,
        onProgress: setProgress,
        signal,
      }),
    staleTime: Infinity,
  });
  return { query, progress };
}

export interface RemoteFile {
  route: string;
  fileName: string;
}

export function getOriginalFile({ id, fileName }: Pick<Document, 'id' | 'fileName'>): RemoteFile {
  return { route: `/documents/${id}/content`, fileName };
}

/** Downloads the files, whose names must differ, then lets the user choose where to save them. */
export function useSaveFiles(): UseMutationResult<'saved' | 'cancelled', Error, RemoteFile[]> {
  const { cryptography, filePicker, fileStore } = usePlatform();
  const transfers = useTransfers();
  return useMutation({
    mutationFn: async (remoteFiles: RemoteFile[]) => {
      const directory = `copies/${createUuid(cryptography)}`;
      try {
        const files: LocalFile[] = [];
        for (const { route, fileName } of remoteFiles) {
          files.push(await transfers.downloadFile({ route, path: `${directory}/${fileName}` }));
        }
        return await filePicker.saveFiles(files);
      } finally {
        await fileStore.deleteTemporaryPath(directory);
      }
    },
  });
}
