import type { Document, Procedure, ProcedureRequirement } from '@liasse/api-client';
import type { Language } from '@liasse/core';
import {
  createTestDocument,
  createTestPayslips,
  createTestProcedure,
  createTestRequirement,
  createTestWordingContext,
} from '../testing';
import { buildRequirementRow } from './requirementRow';

interface RowCase {
  requirement?: Partial<ProcedureRequirement>;
  document?: Partial<Document>;
  procedure?: Partial<Procedure>;
}

const BILL = { subtype: 'utility_bill', issuer: 'EDF' } as const;
const ID_CARD = { docType: 'id_document', subtype: 'id_card', title: 'CNI' } as const;
const CARD_PHOTO = { ...ID_CARD, mime: 'image/jpeg', pageCount: 1 } as const;
const IDENTITY = { code: 'identity', maxAgeMonths: null, maxYearsExpired: 0 } as const;

function buildRow({ requirement: values, document, procedure }: RowCase, language?: Language) {
  const requirement = createTestRequirement(values);
  return buildRequirementRow(
    createTestProcedure({ documents: [createTestDocument(document)], ...procedure }),
    requirement,
    createTestWordingContext(language),
  );
}

const MESSAGE_CASES: (RowCase & { name: string } & Record<Language, string>)[] = [
  {
    name: 'no document',
    requirement: { reason: 'no_candidate' },
    en: 'Not in your safe yet.',
    fr: 'Pas encore dans votre coffre.',
  },
  {
    name: 'a bill that is too old',
    requirement: { reason: 'max_age_exceeded', nearestAgeMonths: 5, validUntil: '2026-11-04' },
    document: BILL,
    en: 'Your EDF bill is 5 months old. It must be 3 months old at most.',
    fr: 'Votre facture EDF a 5 mois. Ancienneté max. : 3 mois.',
  },
  {
    name: 'a bill that is too old by a few days',
    requirement: { reason: 'max_age_exceeded', nearestAgeMonths: 3, validUntil: '2027-01-04' },
    document: BILL,
    en: 'Your EDF bill was good until 4 Jan. It must be 3 months old at most.',
    fr: 'Votre facture EDF était valable jusqu’au 4 janv. Ancienneté max. : 3 mois.',
  },
  {
    name: 'a bill that will be too old at the appointment',
    requirement: { reason: 'max_age_exceeded', nearestAgeMonths: 3, validUntil: '2027-02-04' },
    document: BILL,
    procedure: { referenceDate: '2027-03-02' },
    en: 'Your EDF bill will be too old on 2 Mar. It must be 3 months old at most.',
    fr: 'Le 2 mars, votre facture EDF ne sera plus valable. Ancienneté max. : 3 mois.',
  },
  {
    name: 'an expired card',
    requirement: { ...IDENTITY, reason: 'expired', validUntil: '2025-05-03' },
    document: { ...ID_CARD, expiresAt: '2025-05-03' },
    en: '“CNI” expired on 3 May 2025.',
    fr: 'Depuis le 3 mai 2025, « CNI » n’est plus valable.',
  },
  {
    name: 'a card that expires before the appointment',
    requirement: { ...IDENTITY, reason: 'expired', validUntil: '2027-02-01' },
    document: { ...ID_CARD, expiresAt: '2027-02-01' },
    procedure: { referenceDate: '2027-03-02' },
    en: '“CNI” will no longer be valid on 2 Mar.',
    fr: 'Le 2 mars, « CNI » ne sera plus valable.',
  },
  {
    name: 'a card issued before any possible validity',
    requirement: { ...IDENTITY, maxYearsExpired: 5, reason: 'expired', validUntil: '2020-01-01' },
    document: ID_CARD,
    en: '“CNI” was issued too long ago to still be valid. It must have expired less than 5 years ago.',
    fr: '« CNI » n’est sans doute plus valable. L’expiration doit dater de moins de 5 ans.',
  },
  {
    name: 'a bill with no date',
    requirement: { reason: 'issue_date_missing' },
    document: BILL,
    en: 'Date needed: when was your EDF bill issued?',
    fr: 'Indiquez la date de votre facture EDF.',
  },
  {
    name: 'a locked file',
    requirement: { reason: 'not_bundleable' },
    document: { ...BILL, isPasswordRequired: true },
    en: 'Your EDF bill is protected by a password.',
    fr: 'Un mot de passe protège votre facture EDF.',
  },
  {
    name: 'a file with no real pages',
    requirement: { reason: 'not_bundleable' },
    document: BILL,
    en: 'Your EDF bill can’t be merged. Print it to PDF or scan it, then add that copy.',
    fr: 'Impossible d’assembler votre facture EDF. Ajoutez-en une copie imprimée en PDF ou scannée.',
  },
  {
    name: 'a file being read',
    requirement: { reason: 'processing' },
    en: 'Reading…',
    fr: 'Lecture…',
  },
  {
    name: 'a matched bill',
    document: BILL,
    en: 'EDF, 4 Jan · good until 4 Apr',
    fr: 'EDF, 4 janv. · valable jusqu’au 4 avr.',
  },
  {
    name: 'a match issued last year',
    requirement: { maxAgeMonths: 14, validUntil: '2027-09-28' },
    document: { issuedAt: '2026-07-28' },
    en: '28 Jul 2026 · good until 28 Sep 2027',
    fr: '28 juil. 2026 · valable jusqu’au 28 sept. 2027',
  },
  {
    name: 'an expired card that a renewal accepts',
    requirement: { ...IDENTITY, maxYearsExpired: 5, validUntil: '2030-05-03' },
    document: { ...ID_CARD, expiresAt: '2025-05-03' },
    en: 'ID card · expired, accepted until 3 May 2030',
    fr: 'Carte d’identité · validité dépassée, recevable jusqu’au 3 mai 2030',
  },
  {
    name: 'a requirement that is left out',
    requirement: { status: 'skipped', isRequired: false },
    en: 'Left out of this file.',
    fr: 'Retiré de ce dossier.',
  },
];

describe.each(['en', 'fr'] as const)('the message in %s', (language) => {
  test.each(MESSAGE_CASES)('explains $name', (rowCase) => {
    expect(buildRow(rowCase, language).message.replace(/\s/g, ' ')).toBe(rowCase[language]);
  });
});

test.each([
  ['en', ['Oct', 'Nov missing', 'Dec']],
  ['fr', ['Oct.', 'Nov. absent', 'Déc.']],
] as const)('an incomplete series names its missing month in %s', (language, expectedLabels) => {
  const { periods } = buildRow({ requirement: createTestPayslips() }, language);

  expect(periods.map(({ label }) => label)).toEqual(expectedLabels);
});

test('an incomplete series offers to add the missing month', () => {
  expect(buildRow({ requirement: createTestPayslips() }).fix).toEqual({
    type: 'add',
    accessibilityLabel: 'Add November 2026',
  });
});

test.each<[string, RowCase, string | undefined]>([
  ['a match', {}, undefined],
  ['a file being read', { requirement: { reason: 'processing' } }, undefined],
  ['a missing date', { requirement: { reason: 'issue_date_missing' } }, 'setIssueDate'],
  ['a skip', { requirement: { status: 'skipped' } }, 'include'],
  ['an unknown expiry', { requirement: { ...IDENTITY, needsExpiryDate: true } }, 'setExpiryDate'],
  [
    'a locked file',
    { requirement: { reason: 'not_bundleable' }, document: { isPasswordRequired: true } },
    'unlock',
  ],
  [
    'an old-format card',
    {
      requirement: { ...IDENTITY, reason: 'expired' },
      document: { ...ID_CARD, expiresAt: '2023-06-01', detectedFields: ['expiresAt'] },
    },
    'askIdCardQuestion',
  ],
  ['one photo of a card', { requirement: IDENTITY, document: CARD_PHOTO }, 'addOtherSide'],
  [
    'one photo of a passport',
    { requirement: IDENTITY, document: { ...CARD_PHOTO, subtype: 'passport' } },
    undefined,
  ],
  [
    'a closed procedure',
    { requirement: { reason: 'no_candidate' }, procedure: { state: 'closed' } },
    undefined,
  ],
])('the fix suits %s', (_name, rowCase, expectedType) => {
  expect(buildRow(rowCase).fix?.type).toBe(expectedType);
});

test('an absent optional document is not shown as a problem', () => {
  const row = buildRow({ requirement: { reason: 'no_candidate', isRequired: false } });

  expect(row.messageTone).toBe('neutral');
});

test('two sides of a card show the expiry that one of them prints', () => {
  const documents = [
    createTestDocument({ ...CARD_PHOTO, id: 'front' }),
    createTestDocument({ ...CARD_PHOTO, id: 'back', expiresAt: '2031-02-10' }),
  ];
  const requirement = { ...IDENTITY, docIds: ['front', 'back'], validUntil: '2031-02-10' };

  const { message } = buildRow({ requirement, procedure: { documents } });

  expect(message).toMatch(/^2 documents · valid until 10\sFeb\s2031$/);
});
