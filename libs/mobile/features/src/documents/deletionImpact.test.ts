import { getDeletionImpact } from './deletionImpact';

const procedure = { state: 'ready' as const, orderedDocIds: ['bill'], bundleDocId: 'bundle' };

test('an open procedure that uses the document is affected', () => {
  expect(getDeletionImpact(['bill'], [procedure], [])).toMatchObject({
    checklistProcedures: [procedure],
    bundleProcedures: [],
  });
});

test('a closed procedure’s checklist is not affected', () => {
  const impact = getDeletionImpact(['bill'], [{ ...procedure, state: 'closed' }], []);

  expect(impact.checklistProcedures).toEqual([]);
});

test('deleting a bundle affects its procedure', () => {
  expect(getDeletionImpact(['bundle'], [procedure], []).bundleProcedures).toEqual([procedure]);
});

test('only a share that is left empty counts as revoked', () => {
  const shares = [{ docIds: ['bill', 'notice'] }, { docIds: ['bill', 'card'] }];

  expect(getDeletionImpact(['bill', 'notice'], [], shares)).toMatchObject({
    revokedShareCount: 1,
    reducedShareCount: 1,
  });
});
