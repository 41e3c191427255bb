import { createTestDocument } from '../testing';
import { getLatestIssueDate, getLatestPeriodMonth } from './dateLimits';

const TODAY = '2026-12-31';

test.each([
  [null, TODAY],
  ['2030-05-03', TODAY],
  ['2026-05-03', '2026-05-03'],
])('a document that expires on %s is issued by %s', (expiresAt, expectedDate) => {
  expect(getLatestIssueDate(createTestDocument({ expiresAt }), TODAY)).toBe(expectedDate);
});

test.each([
  ['proof_of_address', '2027-01'],
  ['payslip', '2026-12'],
  ['bank_statement', '2026-12'],
] as const)('the latest period of a %s is %s', (docType, expectedMonth) => {
  expect(getLatestPeriodMonth(createTestDocument({ docType }), TODAY)).toBe(expectedMonth);
});
