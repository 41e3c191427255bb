import { createTestDocument } from '../testing';
import { extendIdCardExpiry, hasOpenIdCardQuestion, needsIdCardQuestion } from './idCardExpiry';

const card = createTestDocument({ docType: 'id_document', subtype: 'id_card' });

test.each([
  ['2013-12-31', false],
  ['2014-01-01', true],
  ['2023-12-31', true],
  ['2024-01-01', false],
])('a printed expiry of %s needs the question: %s', (expiry, expected) => {
  expect(needsIdCardQuestion(card, expiry)).toBe(expected);
});

test('a passport never needs the question', () => {
  expect(needsIdCardQuestion({ ...card, subtype: 'passport' }, '2020-05-01')).toBe(false);
});

test('an identity document without a subtype may be an old card', () => {
  expect(needsIdCardQuestion({ ...card, subtype: null }, '2020-05-01')).toBe(true);
});

test('a detected expiry leaves the question open', () => {
  expect(
    hasOpenIdCardQuestion({ ...card, expiresAt: '2016-05-01', detectedFields: ['expiresAt'] }),
  ).toBe(true);
});

test('an extended expiry that still falls in the range is not extended again', () => {
  const expiresAt = extendIdCardExpiry('2016-05-01');

  expect(needsIdCardQuestion({ ...card, expiresAt }, expiresAt)).toBe(false);
});

test('another printed expiry asks again', () => {
  expect(needsIdCardQuestion({ ...card, expiresAt: '2021-05-01' }, '2017-05-01')).toBe(true);
});

test('a leap day is extended to 28 February', () => {
  expect(extendIdCardExpiry('2020-02-29')).toBe('2025-02-28');
});
