import { useTranslation } from '@liasse/core';
import {
  useAccount,
  useQueuedUploads,
  useRetryQuotaRefusals,
  useUploadResults,
  type QueuedUpload,
  type UploadResult,
} from '@liasse/features';
import { showFlashMessage } from '@liasse/ui';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { getRefusalText } from './uploadRowModel';

/** Reports the outcomes that no screen is showing, and resumes uploads after an upgrade. */
export function IntakeBackground(): null {
  const { t } = useTranslation();
  const navigation = use(NavigationContainerRefContext);
  const uploads = useQueuedUploads();
  const results = useUploadResults();
  // No result counts as seen at first: a restored upload can finish before the first unlock.
  const previous = useRef({ uploads, results: [] as UploadResult[] });

  useEffect(() => {
    const { uploads: previousUploads, results: previousResults } = previous.current;
    previous.current = { uploads, results };
    const params = navigation?.getCurrentRoute()?.params;
    const displayedBatchId = params && 'batchId' in params ? params.batchId : undefined;

    for (const { batchId, label, document, isDuplicate } of results.slice(previousResults.length)) {
      if (batchId === displayedBatchId) continue;
      showFlashMessage({
        tone: isDuplicate ? 'neutral' : 'success',
        message: t(isDuplicate ? 'intake.progress.duplicateTitle' : 'intake.progress.savedTitle'),
        description: label,
        action: isDuplicate
          ? {
              label: t('intake.progress.open'),
              onPress: () => navigation?.navigate('DocumentViewer', { documentId: document.id }),
            }
          : undefined,
      });
    }
    const wasRefused = (upload: QueuedUpload): boolean =>
      previousUploads.some(({ id, status }) => id === upload.id && status === 'refused');
    for (const upload of uploads) {
      if (!upload.errorCode || wasRefused(upload) || upload.payload.batchId === displayedBatchId)
        continue;
      showFlashMessage({
        tone: 'error',
        message: t('intake.queue.refused', { label: upload.payload.label }),
        description: getRefusalText(upload.errorCode, t),
      });
    }
  }, [uploads, results, navigation, t]);

  const hasUnlimitedStorage = useAccount().data?.storageLimitBytes === null;
  const retryQuotaRefusals = useRetryQuotaRefusals();
  useEffect(() => {
    if (hasUnlimitedStorage) retryQuotaRefusals();
  }, [hasUnlimitedStorage, retryQuotaRefusals]);

  return null;
}
