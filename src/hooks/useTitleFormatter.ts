import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type AnimeTitles, getPreferredTitle } from '@mitacho/core/catalogue/anime';

import { useAppSelector, useAppStore } from './useStore';

export type TitleFormatter = (animeId: number, titles: AnimeTitles | undefined) => string;

/** Applies the title language setting. A title without metadata has its imported name, or else its id. */
export function useTitleFormatter(): TitleFormatter {
  const { t } = useTranslation();
  const titleLanguage = useAppSelector((state) => state.settings.titleLang);
  // Read on demand: a subscription to the entries would render every row again after each edit.
  const store = useAppStore();
  return useCallback(
    (animeId, titles) =>
      titles
        ? getPreferredTitle(titles, titleLanguage)
        : (store.getState().library.entries[animeId]?.fallbackTitle ?? t('common.unknownTitle', { animeId })),
    [store, t, titleLanguage],
  );
}
