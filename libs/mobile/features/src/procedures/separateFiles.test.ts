import {
  createTestDocument,
  createTestPayslips,
  createTestProcedure,
  createTestWordingContext,
} from '../testing';
import { listSeparateFiles } from './separateFiles';

const { t } = createTestWordingContext();

const FORM = {
  principalName: 'Camille Martin',
  principalAddress: '12 rue des Lilas',
  proxyName: 'Léo Dubois',
  itemKind: 'letter',
  trackingNumber: '',
  town: 'Lyon',
} as const;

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

  expect(listSeparateFiles(procedure, t).map(({ fileName }) => fileName)).toEqual([
    '01 Pay slip 2026-12.pdf',
    '02 Pay slip 2026-10.pdf',
    '03 Garant.pdf',
  ]);
});

test('a HEIC photo is saved as its PDF preview', () => {
  const photo = createTestDocument({ id: 'photo', fileName: 'Garant.heic' });
  const procedure = createTestProcedure({ orderedDocIds: ['photo'], documents: [photo] });

  expect(listSeparateFiles(procedure, t)).toEqual([
    { route: '/documents/photo/preview', fileName: '01 Garant.pdf' },
  ]);
});

test('a complete letter is the first file', () => {
  const procedure = createTestProcedure({ id: 'attorney', form: FORM, isFormMissing: false });

  expect(listSeparateFiles(procedure, t)[0]).toEqual({
    route: '/procedures/attorney/letter',
    fileName: '01 Power of attorney letter.pdf',
  });
});

test('an incomplete letter is left out', () => {
  const procedure = createTestProcedure({ form: FORM, isFormMissing: true, orderedDocIds: [] });

  expect(listSeparateFiles(procedure, t)).toEqual([]);
});
