import './pluralRules';
import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en';
import { ja } from './ja';

export type AppLanguage = 'en' | 'ja';

/** Returns the first supported language in the device's preference order. */
export function selectSupportedLanguage(languageCodes: readonly (string | null)[]): AppLanguage {
  return languageCodes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}

function createI18n(language: AppLanguage) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
  // The built-in format caches by all of a message's values, so each new title would construct a formatter.
  const numberFormat = new Intl.NumberFormat(language);
  i18n.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return i18n;
}

const instances: Partial<Record<AppLanguage, I18n>> = {};

/** One instance per language lets the first render use the stored setting without an effect. */
export function getI18n(language: AppLanguage): I18n {
  return (instances[language] ??= createI18n(language));
}
