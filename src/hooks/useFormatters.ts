import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/i18n/createFormatters';

const formattersByLanguage: Record<string, Formatters> = {};

/** The result keeps its identity until the app language changes. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters(i18n);
}

function getFormatters(i18n: ReturnType<typeof useTranslation>['i18n']): Formatters {
  const { language } = i18n;
  return (formattersByLanguage[language] ??= createFormatters(i18n.getFixedT(language), language));
}
