import { createTestDocument, createTestPayslips, createTestRequirement } from '../testing';
import { getUploadPreset, planAddition } from './addedDocuments';

const MISSING = createTestRequirement({ reason: 'no_candidate' });
const UPLOAD = createTestDocument({ id: 'upload' });

test('the preset names the only missing month', () => {
  expect(getUploadPreset(createTestPayslips())).toEqual({
    docType: 'payslip',
    periodMonth: '2026-11',
  });
});

test('the preset names no month when several are missing', () => {
  const requirement = createTestPayslips({ missingPeriods: ['2026-10', '2026-11'] });

  expect(getUploadPreset(requirement).periodMonth).toBeUndefined();
});

test('an upload of an accepted type is left to automatic matching', () => {
  expect(planAddition(MISSING, [UPLOAD])).toEqual({ documentEdits: [], choice: null });
});

test('an untyped duplicate receives the preset type', () => {
  const document = createTestDocument({ docType: 'other' });

  expect(planAddition(MISSING, [document])).toEqual({
    documentEdits: [{ document, edit: { docType: 'proof_of_address', subtype: null } }],
    choice: null,
  });
});

test('a duplicate of another type is picked and keeps its type', () => {
  const document = createTestDocument({ id: 'upload', docType: 'certificate' });

  expect(planAddition(MISSING, [document])).toEqual({
    documentEdits: [],
    choice: { docIds: ['upload'] },
  });
});

test('a pick for a series keeps the months already matched', () => {
  const { choice } = planAddition(createTestPayslips(), [UPLOAD]);

  expect(choice).toEqual({ docIds: ['december', 'october', 'upload'] });
});

test('an upload replaces a match', () => {
  expect(planAddition(createTestRequirement(), [UPLOAD]).choice).toEqual({ docIds: ['upload'] });
});

test('an upload ends a pick that no longer counts', () => {
  const requirement = createTestRequirement({ reason: 'max_age_exceeded', isPicked: true });

  expect(planAddition(requirement, [UPLOAD]).choice).toEqual({ docIds: null, isSkipped: false });
});

test('both sides of a card are picked together', () => {
  const kind = { docType: 'id_document', subtype: null } as const;
  const requirement = { ...MISSING, maxAgeMonths: null, acceptedTypes: [kind] };
  const sides = ['front', 'back'].map((id) => createTestDocument({ id, ...kind }));

  expect(planAddition(requirement, sides).choice).toEqual({ docIds: ['front', 'back'] });
});

test('the other side of a card is picked with the side already matched', () => {
  const requirement = createTestRequirement({ docIds: ['front'] });

  const { choice } = planAddition(requirement, [UPLOAD], true);

  expect(choice).toEqual({ docIds: ['front', 'upload'] });
});
