import { createTestProcedure, createTestRequirement, createTestWordingContext } from '../testing';
import { describeDeadline, describeProcedure, listRequirementsExpiringBy } from './schedule';

const context = createTestWordingContext();

test.each([
  ['2027-01-10T12:00:00Z', 'error'],
  ['2027-01-11T12:00:00Z', 'warning'],
  ['2027-01-18T12:00:00Z', 'warning'],
  ['2027-01-19T12:00:00Z', 'primary'],
])('a deadline at %s has the tone %s', (deadlineAt, expectedTone) => {
  expect(describeDeadline(deadlineAt, context).tone).toBe(expectedTone);
});

test('a procedure is described by its label and its next date', () => {
  const procedure = createTestProcedure({
    label: 'Rue Oberkampf',
    deadlineAt: '2027-01-14T12:00:00Z',
    appointmentAt: '2027-01-22T12:00:00Z',
  });

  expect(describeProcedure(procedure, context)).toBe('Rue Oberkampf · due 14\u00a0Jan');
});

test('a past appointment is not shown', () => {
  const procedure = createTestProcedure({ appointmentAt: '2027-01-08T12:00:00Z' });

  expect(describeProcedure(procedure, context)).toBe('Started 5\u00a0Jan');
});

test.each([
  ['2027-04-04', 0],
  ['2027-04-05', 1],
])('a bill good until 4 April lapses by %s for %i requirement', (date, expectedCount) => {
  expect(listRequirementsExpiringBy(createTestProcedure(), date)).toHaveLength(expectedCount);
});

test('a bill that is already too old is not blamed on the appointment', () => {
  const requirements = [
    createTestRequirement({ reason: 'max_age_exceeded', validUntil: '2026-11-04' }),
  ];

  expect(listRequirementsExpiringBy(createTestProcedure({ requirements }), '2027-03-01')).toEqual(
    [],
  );
});
