import { createTestTask, getJanuaryInstant } from '../testing';
import { getDefaultRemindAt, getReminderTimes, getSnoozePresets } from './reminderTimes';

function listInstants(values: Parameters<typeof createTestTask>[0]) {
  return getReminderTimes(createTestTask(values)).map((time) => new Date(time).toISOString());
}

function listPresetKeys(values: Parameters<typeof createTestTask>[0], currentInstant: string) {
  return getSnoozePresets(createTestTask(values), Date.parse(currentInstant)).map(({ key }) => key);
}

it.each([
  ['in winter', '2027-01-16T09:00:00+01:00', '2027-01-13T09:00:00+01:00'],
  ['across the change to summer time', '2027-03-29T09:00:00+02:00', '2027-03-26T09:00:00+01:00'],
  ['across the change to winter time', '2027-11-01T00:30:00+01:00', '2027-10-29T00:30:00+02:00'],
])('keeps the Paris time of the default reminder %s', (_, dueAt, expected) => {
  expect(Date.parse(getDefaultRemindAt(dueAt))).toBe(Date.parse(expected));
});

it('keeps the Paris time of the default reminder on a phone with a 12-hour clock', () => {
  const options = { timeZone: 'Europe/Paris', hour: '2-digit', hour12: true } as const;
  const { format } = new Intl.DateTimeFormat('en-GB', options);
  const prototype: { format: unknown } = Intl.DateTimeFormat.prototype;
  const formatGetter = jest.spyOn(prototype, 'format', 'get').mockReturnValue(format);

  const remindAt = getDefaultRemindAt('2027-03-29T21:00:00+02:00');
  formatGetter.mockRestore();

  expect(Date.parse(remindAt)).toBe(Date.parse('2027-03-26T21:00:00+01:00'));
});

it('notifies at remindAt, then on the day', () => {
  expect(listInstants({})).toEqual([getJanuaryInstant(13), getJanuaryInstant(16)]);
});

it('notifies an hour before an appointment', () => {
  const instants = listInstants({ kind: 'appointment', dueAt: getJanuaryInstant(16, 14, 30) });

  expect(instants.at(-1)).toBe(getJanuaryInstant(16, 13, 30));
});

it('never notifies a task that has no reminder', () => {
  expect(listInstants({ remindAt: null })).toEqual([]);
});

it('notifies once when the reminder is on the day', () => {
  expect(listInstants({ remindAt: getJanuaryInstant(16) })).toEqual([getJanuaryInstant(16)]);
});

it('moves a reminder that was already past at creation to the next morning', () => {
  expect(listInstants({ createdAt: getJanuaryInstant(14, 18) })).toEqual([
    getJanuaryInstant(15),
    getJanuaryInstant(16),
  ]);
});

it('notifies only on the day for a task created the day before', () => {
  expect(listInstants({ createdAt: getJanuaryInstant(15, 18) })).toEqual([getJanuaryInstant(16)]);
});

it('replaces the reminders that fall within a snooze', () => {
  expect(listInstants({ snoozedUntil: getJanuaryInstant(15) })).toEqual([
    getJanuaryInstant(15),
    getJanuaryInstant(16),
  ]);
});

it('offers no snooze that ends after a coming appointment', () => {
  const appointment = { kind: 'appointment', dueAt: getJanuaryInstant(12, 14) } as const;

  expect(listPresetKeys(appointment, getJanuaryInstant(11))).toEqual(['oneHour', 'tomorrow']);
});

it('offers Monday once on a Sunday', () => {
  expect(listPresetKeys({}, getJanuaryInstant(10))).toEqual(['oneHour', 'tomorrow', 'threeDays']);
});
