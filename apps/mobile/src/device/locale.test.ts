import { getLocales } from 'react-native-localize';

import { locale } from './locale';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

test('lists language tags in order of preference', () => {
  jest.mocked(getLocales).mockReturnValue([
    { languageTag: 'fr-FR', languageCode: 'fr', countryCode: 'FR', isRTL: false },
    { languageTag: 'en-GB', languageCode: 'en', countryCode: 'GB', isRTL: false },
  ]);

  expect(locale.getLanguageTags()).toEqual(['fr-FR', 'en-GB']);
});
