import type { i18n as I18n, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

/**
 * Returns a hook whose value all components share until the app language changes. `useTranslation` gives
 * each component its own `t` and `i18n`, so a cache keyed by them would create an Intl formatter for each.
 */
export function createLanguageHook<Value>(createValue: (t: TFunction, language: string) => Value) {
  const valuesByLanguage: Record<string, Value> = {};
  const getValue = (i18n: I18n) =>
    (valuesByLanguage[i18n.language] ??= createValue(i18n.getFixedT(i18n.language), i18n.language));
  return function useLanguageValue(): Value {
    return getValue(useTranslation().i18n);
  };
}
