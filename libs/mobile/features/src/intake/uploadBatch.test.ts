import { createTestDocument, createTestWrite } from '../testing';
import { getBatchItems, summarizeBatch, type BatchItem, type QueuedUpload } from './uploadBatch';

const REJECTED_FILE = { name: 'a.pdf', reason: 'file_empty' } as const;

function createUpload(values: Partial<QueuedUpload> = {}): QueuedUpload {
  return createTestWrite<QueuedUpload['payload']>({
    kind: 'document.upload',
    payload: { label: 'a.pdf', batchId: 'batch-1', source: 'upload' },
    ...values,
  });
}

function createResult(isDuplicate = false) {
  const document = createTestDocument();
  return { recordId: 'record-1', batchId: 'batch-1', label: 'a.pdf', document, isDuplicate };
}

function createQueuedItem(values?: Partial<QueuedUpload>): BatchItem {
  return { key: '', state: 'queued', upload: createUpload(values) };
}

const SAVED: BatchItem = { key: '', state: 'confirmed', result: createResult() };
const DUPLICATE: BatchItem = { key: '', state: 'confirmed', result: createResult(true) };
const REFUSED = createQueuedItem({ status: 'refused', errorCode: 'file_unreadable' });

it('prefers the result of an upload that is still in the queue', () => {
  const items = getBatchItems([{ recordId: 'record-1' }], [createUpload()], [createResult()]);

  expect(items).toMatchObject([{ state: 'confirmed' }]);
});

it('omits a discarded upload', () => {
  const items = getBatchItems([{ recordId: 'record-1' }, REJECTED_FILE], [], []);

  expect(items).toMatchObject([{ state: 'rejected' }]);
});

it.each([
  ['sending', [REFUSED, createQueuedItem()]],
  ['waiting', [SAVED, createQueuedItem({ failureCount: 1 })]],
  ['saved', [SAVED, DUPLICATE]],
  ['duplicate', [DUPLICATE]],
  ['partial', [SAVED, REFUSED]],
  ['failed', [REFUSED]],
])('summarizes a batch as %s', (expected, items) => {
  expect(summarizeBatch(items, true).status).toBe(expected);
});

it('summarizes a pending batch as waiting while offline', () => {
  expect(summarizeBatch([createQueuedItem()], false).status).toBe('waiting');
});

it('counts a transfer in progress toward the overall progress', () => {
  const items = [SAVED, createQueuedItem({ status: 'sending', progress: 0.5 })];

  expect(summarizeBatch(items, true).progress).toBe(0.75);
});
