import { createTestProcedure, createTestRequirement } from '../testing';
import { applyProcedureEdit } from './edits';

test('a queued skip satisfies a required requirement', () => {
  const requirements = [createTestRequirement({ code: 'payslips', reason: 'no_candidate' })];

  const procedure = applyProcedureEdit(createTestProcedure({ requirements }), {
    type: 'choose',
    code: 'payslips',
    choice: { isSkipped: true },
  });

  expect(procedure?.readiness).toEqual({ requiredCount: 1, satisfiedCount: 1, missingCount: 0 });
});

test('a queued addition omits a document that is already matched', () => {
  const procedure = applyProcedureEdit(createTestProcedure(), {
    type: 'addDocuments',
    docIds: ['document-1', 'extra'],
  });

  expect(procedure?.extraDocIds).toEqual(['extra']);
});

test('a queued reopening restores the state that the readiness gives', () => {
  const procedure = applyProcedureEdit(createTestProcedure({ state: 'closed' }), {
    type: 'update',
    changes: { isClosed: false },
  });

  expect(procedure?.state).toBe('ready');
});
