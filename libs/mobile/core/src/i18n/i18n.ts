// Hermes has no Intl.PluralRules, without which French plurals are silently wrong.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../http/apiError';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'fr' | 'en';

function isLanguage(value: string | undefined): value is Language {
  return value === 'fr' || value === 'en';
}

/** `languageTags` are the phone's, most preferred first. */
export function resolveLanguage(preference: Language | 'system', languageTags: string[]): Language {
  return [preference, ...languageTags.map((tag) => tag.split('-')[0])].find(isLanguage) ?? 'en';
}

export function createI18n(language: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'fr' ? 'fr' : 'en';
}

/** Returns a function that turns any thrown value into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`errors.${getErrorCode(error)}`);
}
