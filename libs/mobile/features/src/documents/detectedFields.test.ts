import { createTestDocument } from '../testing';
import { createConfirmationEdit } from './detectedFields';

test('a confirmation writes back the detected values only', () => {
  const document = createTestDocument({
    subtype: 'utility_bill',
    detectedFields: ['subtype', 'issuedAt'],
  });

  expect(createConfirmationEdit(document)).toEqual({
    docType: 'proof_of_address',
    subtype: 'utility_bill',
    issuedAt: '2027-01-04',
  });
});

test('a confirmation does not answer the ID card question', () => {
  const document = createTestDocument({
    docType: 'id_document',
    expiresAt: '2022-03-04',
    detectedFields: ['issuedAt', 'expiresAt'],
  });

  expect(createConfirmationEdit(document)).toEqual({ issuedAt: '2027-01-04' });
});
