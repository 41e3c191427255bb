import type { Formatters, TFunction } from '@liasse/core';
import type { ExportFailure } from '@liasse/features';

export function describeExportFailure(
  failure: ExportFailure,
  t: TFunction,
  { formatSize }: Formatters,
): { title: string; message: string } {
  if (failure.reason === 'no_space') {
    const sizes = {
      required: formatSize(failure.requiredBytes),
      free: formatSize(failure.freeBytes),
    };
    return {
      title: t('settings.export.noSpaceTitle'),
      message: t('settings.export.noSpace', sizes),
    };
  }
  const { errorCode } = failure;
  const reason = t(
    errorCode === 'checksum_mismatch' ? 'settings.export.corrupted' : `errors.${errorCode}`,
  );
  return {
    title: t('settings.export.failedTitle'),
    message:
      failure.reason === 'file'
        ? t('settings.export.fileFailed', { name: failure.title, reason })
        : reason,
  };
}
