import type { DeviceLocale } from '@liasse/core';
import { getLocales } from 'react-native-localize';

export const locale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
