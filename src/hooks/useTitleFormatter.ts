import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type AnimeTitles, getPreferredTitle } from '@mitacho/core/catalogue/anime';

import { useAppSelector } from './useStore';

export type TitleFormatter = (animeId: number, titles: AnimeTitles | undefined) => string;

/** Applies the title language setting. A title without metadata is named by its id. */
export function useTitleFormatter(): TitleFormatter {
  const { t } = useTranslation();
  const titleLanguage = useAppSelector((state) => state.settings.titleLang);
  return useCallback(
    (animeId, titles) =>
      titles ? getPreferredTitle(titles, titleLanguage) : t('common.unknownTitle', { animeId }),
    [t, titleLanguage],
  );
}
