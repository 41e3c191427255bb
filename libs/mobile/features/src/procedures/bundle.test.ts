import type { BundleJob, Procedure } from '@liasse/api-client';
import {
  createTestBundleJob,
  createTestDocument,
  createTestPayslips,
  createTestProcedure,
  createTestWordingContext,
} from '../testing';
import { describeBundleFailure, getOfferedSizeLimit, listSeparateFiles } from './bundle';

const context = createTestWordingContext();

function describeFailure(job: Partial<BundleJob>, values: Partial<Procedure> = {}) {
  const procedure = createTestProcedure({ bundleJob: createTestBundleJob(job), ...values });
  return describeBundleFailure(procedure, context);
}

test('separate files are numbered in bundle order and named by type and period', () => {
  const procedure = createTestProcedure({
    requirements: [createTestPayslips()],
    extraDocIds: ['extra'],
    documents: [
      createTestDocument({ id: 'extra', fileName: 'Garant.heic' }),
      createTestDocument({ id: 'october', docType: 'payslip', issuedAt: '2026-10-30' }),
      createTestDocument({ id: 'december', docType: 'payslip', periodMonth: '2026-12' }),
    ],
  });

  expect(listSeparateFiles(procedure, context.t).map(({ fileName }) => fileName)).toEqual([
    '01 Pay slip 2026-12.pdf',
    '02 Pay slip 2026-10.pdf',
    '03 Garant.heic',
  ]);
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
