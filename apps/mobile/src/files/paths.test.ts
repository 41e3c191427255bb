import { getMimeType, toFileUri, toPath } from './paths';

test('encodes the characters that would end or corrupt a URI', () => {
  expect(toFileUri('/cache/Reçu 50% #2?.pdf')).toBe(
    'file:///cache/Re%C3%A7u%2050%25%20%232%3F.pdf',
  );
});

test('decodes a file URI', () => {
  expect(toPath('file:///cache/Re%C3%A7u%2050%25.pdf')).toBe('/cache/Reçu 50%.pdf');
});

test('leaves a plain path undecoded', () => {
  expect(toPath('/cache/50%.pdf')).toBe('/cache/50%.pdf');
});

test.each([
  ['IMG_1.HEIC', 'image/heic'],
  ['facture', 'application/octet-stream'],
])('maps %s to %s', (name, expected) => {
  expect(getMimeType(name)).toBe(expected);
});
