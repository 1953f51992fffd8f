import type { i18n as I18n } from 'i18next';
import { createContext, use } from 'react';

export const I18nContext = createContext<I18n | null>(null);

/**
 * An instance never changes its language, so no component subscribes to it. react-i18next's hook would
 * add 15 hooks and a copy of the instance to every component that shows text.
 */
export function useTranslation(): Pick<I18n, 't' | 'language'> {
  const i18n = use(I18nContext);
  if (!i18n) throw new Error('useTranslation requires an I18nContext provider');
  return i18n;
}
