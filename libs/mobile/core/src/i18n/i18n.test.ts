import { createI18n, resolveLanguage } from './i18n';

it.each([
  ['system', ['fr-CA', 'en-US'], 'fr'],
  ['system', ['de-DE', 'fr-FR'], 'fr'],
  ['system', ['de-DE'], 'en'],
  ['en', ['fr-FR'], 'en'],
] as const)('resolves preference %s on a phone in %j to %s', (preference, tags, expected) => {
  expect(resolveLanguage(preference, [...tags])).toBe(expected);
});

it('uses the singular for zero in French', () => {
  expect(createI18n('fr').t('common.queue.waitingCount', { count: 0 })).toBe('0 envoi en attente');
});
