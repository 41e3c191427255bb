import { findDevSources, findTestLogins, getPackageDirectories } from './bundleRules';

test('finds the innermost package of each source', () => {
  const sources = [
    '/repo/node_modules/@scope/a/lib/index.js',
    '/repo/node_modules/b/node_modules/c/index.js',
    '/repo/libs/core/index.ts',
  ];

  expect(getPackageDirectories(sources)).toEqual([
    '/repo/node_modules/@scope/a',
    '/repo/node_modules/b/node_modules/c',
  ]);
});

test("finds sources from the repository's dev directory only", () => {
  const sources = ['/repo/dev/fakeBilling.ts', '/repo/node_modules/a/dev/index.js'];

  expect(findDevSources(sources, '/repo')).toEqual(['/repo/dev/fakeBilling.ts']);
});

test('finds a test password in a bundle', () => {
  const accountsJson = JSON.stringify([{ email: 'a@liasse.test', password: 'secret' }]);

  expect(findTestLogins('signIn("secret")', accountsJson)).toEqual(['secret']);
});

test('rejects an accounts file with no login', () => {
  expect(() => findTestLogins('', '[]')).toThrow('no "email" or "password" key');
});
