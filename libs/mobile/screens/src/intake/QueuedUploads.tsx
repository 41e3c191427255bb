import { useTranslation } from '@liasse/core';
import { useQueuedUploads, useUploadResults, type UploadDestination } from '@liasse/features';
import { Card, Section } from '@liasse/ui';
import type { ReactElement } from 'react';
import { QueuedUploadRow } from './queue/QueuedUploadRow';

/** A document list's header: the uploads bound for `destination` that are not in the safe yet. */
export function QueuedUploads(destination: UploadDestination): ReactElement | null {
  const { t } = useTranslation();
  const results = useUploadResults();
  // A confirmed upload stays queued until the lists have been refetched, but is already listed.
  const uploads = useQueuedUploads(destination).filter(
    (upload) => !results.some(({ recordId }) => recordId === upload.recordId),
  );
  if (uploads.length === 0) return null;

  return (
    <Section title={t('intake.queue.title')} count={uploads.length}>
      <Card>
        {uploads.map((upload) => (
          <QueuedUploadRow key={upload.id} upload={upload} />
        ))}
      </Card>
    </Section>
  );
}
