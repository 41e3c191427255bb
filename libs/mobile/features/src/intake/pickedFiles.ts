import type { LocalFile, PickedFile } from '@liasse/core';
import { MAX_UPLOAD_SIZE_BYTES } from './limits';

export type FileRejectionReason = 'copy_failed' | 'file_too_large' | 'file_empty';

export interface RejectedFile {
  name: string;
  reason: FileRejectionReason;
}

export type CheckedFile = { name: string; file: LocalFile } | RejectedFile;

/** The format is not checked: the server reads it from the content, whatever the name says. */
export function checkPickedFile(pickedFile: PickedFile): CheckedFile {
  if (pickedFile.status === 'failed') return { name: pickedFile.name, reason: 'copy_failed' };
  const { file } = pickedFile;
  if (file.sizeBytes === 0) return { name: file.name, reason: 'file_empty' };
  if (file.sizeBytes > MAX_UPLOAD_SIZE_BYTES) return { name: file.name, reason: 'file_too_large' };
  return { name: file.name, file };
}
