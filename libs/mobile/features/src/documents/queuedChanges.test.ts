import { createTestDocument } from '../testing';
import { overlayQueuedChanges, type DocumentEdit } from './queuedChanges';

const bill = createTestDocument({ id: 'bill', detectedFields: ['title', 'issuedAt'] });
const notice = createTestDocument({ id: 'notice', issuedAt: '2026-07-28' });

function createWrite(edit: DocumentEdit, status: 'waiting' | 'refused' = 'waiting') {
  return { recordId: bill.id, payload: { title: bill.title, edit }, status };
}

test('later edits win, and earlier ones keep their other fields', () => {
  const writes = [createWrite({ title: 'Gas', folder: 'Flat' }), createWrite({ title: 'Water' })];

  expect(overlayQueuedChanges([bill], writes, [])).toMatchObject([
    { title: 'Water', folder: 'Flat', hasQueuedEdit: true },
  ]);
});

test('an edited field is no longer marked as detected', () => {
  const [document] = overlayQueuedChanges([bill], [createWrite({ title: 'Gas' })], []);

  expect(document?.detectedFields).toEqual(['issuedAt']);
});

test('an edited issue date moves the document in the order', () => {
  const writes = [createWrite({ issuedAt: '2025-01-01' })];

  expect(overlayQueuedChanges([bill, notice], writes, [])).toMatchObject([notice, { id: 'bill' }]);
});

test('a queued deletion hides the document', () => {
  expect(overlayQueuedChanges([bill, notice], [], [createWrite({})])).toEqual([notice]);
});

test('refused writes are not shown as done', () => {
  const write = createWrite({ title: 'Gas' }, 'refused');

  expect(overlayQueuedChanges([bill], [write], [write])).toEqual([bill]);
});
