import type { FilePicker, LocalFile, PickedFile } from '@liasse/core';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { createUniqueName, deletePath, moveToTemporaryDirectory } from './fileSystem';
import { getMimeType, getParentPath, toPath } from './paths';

const DEFAULT_FILE_NAME = 'document';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function copyDocument(document: DocumentPickerResponse): Promise<PickedFile> {
  // iOS returns decomposed accents, which would not match typed text.
  const name = document.name?.normalize('NFC') || DEFAULT_FILE_NAME;
  try {
    const [copy] = await keepLocalCopy({
      // A provider's name can be too long for the file system, or contain a slash.
      files: [{ uri: document.uri, fileName: createUniqueName(name) }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') return { status: 'failed', name };
    const file = await moveToTemporaryDirectory(copy.localUri, name);
    await deletePath(getParentPath(toPath(copy.localUri)));
    return { status: 'copied', file };
  } catch {
    return { status: 'failed', name };
  }
}

async function saveWithOneDialog(files: LocalFile[]): Promise<void> {
  // Without `copy`, iOS moves the source file.
  await saveDocuments({ sourceUris: files.map(({ uri }) => uri), copy: true });
}

async function saveWithDialogPerFile(files: LocalFile[]): Promise<void> {
  for (const { uri, name } of files) {
    // Android cannot infer the MIME type of a file:// URI.
    const [{ error }] = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType: getMimeType(name),
    });
    if (error) throw new Error(`saveDocuments failed: ${error}`);
  }
}

export const filePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    try {
      const documents = await pick({
        type: [types.pdf, types.images],
        allowMultiSelection: allowsMultiple,
      });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (isCancellation(error)) return [];
      throw error;
    }
  },

  async saveFiles(files) {
    try {
      // Android's dialog creates a single file.
      await (Platform.OS === 'ios' ? saveWithOneDialog(files) : saveWithDialogPerFile(files));
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    }
  },
};
