import { getInitials, getMonogram } from './initials';

test.each([
  ['Camille Martin', 'CM'],
  ['  e\u0301lodie ', 'É'],
  ['camille.martin@example.com', 'CM'],
  ['camille@example.com', 'C'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['EDF', 'EDF'],
  ['SNCF Connect', 'SNCF'],
  ['Crédit Agricole', 'CA'],
])('the monogram of "%s" is "%s"', (name, expected) => {
  expect(getMonogram(name)).toBe(expected);
});
