import { readReleaseSettings } from './releaseSettings';

const PINS = ['current', 'backup'].map((text) => Buffer.alloc(32, text).toString('base64'));
const ENVIRONMENT = {
  LIASSE_API_ORIGIN: 'https://api.liasse.fr',
  LIASSE_API_PINS: PINS.join(),
  LIASSE_TERMS_URL: 'https://liasse.fr/terms',
  LIASSE_PRIVACY_URL: 'https://liasse.fr/privacy',
};

test('reads the host and the pins', () => {
  expect(readReleaseSettings(ENVIRONMENT)).toEqual({ host: 'api.liasse.fr', pins: PINS });
});

test('accepts pins in the notations of OkHttp and curl', () => {
  const LIASSE_API_PINS = `sha256/${PINS[0]}, sha256//${PINS[1]}\n`;

  expect(readReleaseSettings({ ...ENVIRONMENT, LIASSE_API_PINS }).pins).toEqual(PINS);
});

test.each([
  undefined,
  'http://api.liasse.fr',
  'https://api.liasse.fr/',
  'https://localhost',
  'https://192.0.2.1',
  'https://api.example.com',
  'https://liasse.test',
])('rejects the origin %s', (LIASSE_API_ORIGIN) => {
  expect(() => readReleaseSettings({ ...ENVIRONMENT, LIASSE_API_ORIGIN })).toThrow(
    'LIASSE_API_ORIGIN must',
  );
});

test.each([
  ['no pin', undefined],
  ['one pin', PINS[0]],
  ['a repeated pin', `${PINS[0]},${PINS[0]}`],
  ['a placeholder', `${PINS[0]},${'A'.repeat(43)}=`],
  ['a hex digest', `${PINS[0]},${'ab'.repeat(32)}`],
])('rejects %s', (_description, LIASSE_API_PINS) => {
  expect(() => readReleaseSettings({ ...ENVIRONMENT, LIASSE_API_PINS })).toThrow(
    'LIASSE_API_PINS must',
  );
});

test.each([
  ['LIASSE_TERMS_URL', undefined],
  ['LIASSE_TERMS_URL', 'liasse.fr/terms'],
  ['LIASSE_PRIVACY_URL', 'http://liasse.fr/privacy'],
  ['LIASSE_PRIVACY_URL', 'https://example.com/privacy'],
])('rejects %s=%s', (name, value) => {
  expect(() => readReleaseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});
