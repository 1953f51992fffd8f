import type { TFunction } from 'i18next';

import { useTranslation } from '@/i18n/useTranslation';

/** Returns a hook whose value all components share until the app language changes. */
export function createLanguageHook<Value>(createValue: (t: TFunction, language: string) => Value) {
  const valuesByLanguage: Record<string, Value> = {};
  const getValue = (t: TFunction, language: string) =>
    (valuesByLanguage[language] ??= createValue(t, language));
  return function useLanguageValue(): Value {
    const { t, language } = useTranslation();
    return getValue(t, language);
  };
}
