import type { AppErrorCode } from '@liasse/core';

export type UploadRemedy = 'retry' | 'enter_password' | 'upgrade' | 'remove_organization' | 'none';

const REMEDY_BY_ERROR_CODE: Partial<Record<AppErrorCode, UploadRemedy>> = {
  password_required: 'enter_password',
  password_incorrect: 'enter_password',
  quota_storage: 'upgrade',
  // The destination organization was removed while the upload waited.
  not_found: 'remove_organization',
  file_too_large: 'none',
  file_type_unsupported: 'none',
  file_empty: 'none',
  file_unreadable: 'none',
  page_limit_exceeded: 'none',
  pixel_limit_exceeded: 'none',
  local_file_missing: 'none',
};

/** What can make a refused upload succeed. `none` means that the file itself is the cause. */
export function getUploadRemedy(errorCode: AppErrorCode): UploadRemedy {
  return REMEDY_BY_ERROR_CODE[errorCode] ?? 'retry';
}
