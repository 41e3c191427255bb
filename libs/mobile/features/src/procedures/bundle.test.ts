import type { BundleJob, Procedure } from '@liasse/api-client';
import { createTestBundleJob, createTestProcedure, createTestWordingContext } from '../testing';
import { describeBundleFailure, describeBundleInputs, getOfferedSizeLimit } from './bundle';

const context = createTestWordingContext();

function describeFailure(job: Partial<BundleJob>, values: Partial<Procedure> = {}) {
  const procedure = createTestProcedure({ bundleJob: createTestBundleJob(job), ...values });
  return describeBundleFailure(procedure, context);
}

test.each([
  [true, '1 document · 8 pages + cover page'],
  [false, '1 document · 8 pages'],
])('with hasCoverPage %s, the inputs read "%s"', (hasCoverPage, expectedText) => {
  const procedure = createTestProcedure({ orderedDocIds: ['document-1'], pageCount: 8 });

  expect(describeBundleInputs(procedure, hasCoverPage, context.t)).toBe(expectedText);
});

test('a size between two offered limits selects the larger', () => {
  expect(getOfferedSizeLimit(2_100_000)).toBe(5_000_000);
});

test('a size failure offers the smallest size, rounded up', () => {
  const failure = describeFailure({ errorCode: 'bundle_too_large', smallestSizeBytes: 2_040_000 });

  expect(failure?.remedies[0]).toEqual({
    type: 'build',
    maxSizeBytes: 2_100_000,
    label: 'Build at 2.1\u00a0MB',
  });
});

test.each<[Partial<BundleJob>, string]>([
  [{ errorCode: 'bundle_too_large', smallestSizeBytes: 60_000_000 }, 'openChecklist'],
  [{ errorCode: 'document_not_bundleable', failedDocId: 'document-1' }, 'openDocument'],
  [{ errorCode: 'document_not_bundleable', failedDocId: 'deleted' }, 'openChecklist'],
  [{ errorCode: 'quota_storage' }, 'upgrade'],
  [{ errorCode: 'procedure_not_ready' }, 'openChecklist'],
  [{ errorCode: 'internal_error' }, 'build'],
])('the first remedy for %j is %s', (job, expectedType) => {
  expect(describeFailure(job)?.remedies[0]?.type).toBe(expectedType);
});

test('an extra that cannot be merged can be removed', () => {
  const failure = describeFailure(
    { errorCode: 'document_not_bundleable', failedDocId: 'document-1' },
    { extraDocIds: ['document-1'] },
  );

  expect(failure?.remedies[0]).toMatchObject({ type: 'removeExtra', documentId: 'document-1' });
});
