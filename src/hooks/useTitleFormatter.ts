import { useCallback } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { selectScheduledTitles } from '@/store/schedule/scheduleSelectors';
import { type AnimeTitles, getPreferredTitle } from '@mitacho/core/catalogue/anime';

import { useAppSelector, useAppStore } from './useStore';

export type TitleFormatter = (animeId: number, titles: AnimeTitles | undefined) => string;

/** Applies the title language setting. A title without metadata has its scheduled or imported name, or else its id. */
export function useTitleFormatter(): TitleFormatter {
  const { t } = useTranslation();
  const titleLanguage = useAppSelector((state) => state.settings.titleLang);
  // Read on demand: a subscription to the entries would render every row again after each edit.
  const store = useAppStore();
  return useCallback(
    (animeId, titles) => {
      const state = store.getState();
      const knownTitles = titles ?? selectScheduledTitles(state, animeId);
      if (knownTitles) return getPreferredTitle(knownTitles, titleLanguage);
      return state.library.entries[animeId]?.fallbackTitle ?? t('common.unknownTitle', { animeId });
    },
    [store, t, titleLanguage],
  );
}
