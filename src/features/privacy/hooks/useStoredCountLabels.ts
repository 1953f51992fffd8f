import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import type { StorageCategory, StorageUsage } from '@/storage/measureStorage';
import { selectEntries } from '@/store/library/librarySelectors';

/** `usage` is undefined until storage has been measured. */
export function useStoredCountLabels(usage: StorageUsage | undefined): Record<StorageCategory, string> {
  const { t } = useTranslation();
  const entryCount = useAppSelector((state) => selectEntries(state).length);
  const importSnapshot = useAppSelector((state) => state.library.importSnapshot);
  const metadataByAnimeId = useAppSelector((state) => state.metadata.byAnimeId);
  const slotCount = useAppSelector((state) => state.scheduleCache.slots.length);
  const searchCount = useAppSelector((state) => state.recentSearches.keywords.length);

  const titles = t('common.titleCount', { count: entryCount });
  return {
    library: Object.keys(importSnapshot).length > 0 ? t('privacy.stored.importSnapshot', { titles }) : titles,
    metadata: t('common.titleCount', { count: Object.keys(metadataByAnimeId).length }),
    covers: usage ? t('common.titleCount', { count: usage.coverCount }) : '–',
    details: usage ? t('common.titleCount', { count: usage.detailCount }) : '–',
    schedule: t('privacy.stored.broadcastCount', { count: slotCount }),
    preferences: t('privacy.stored.searchCount', { count: searchCount }),
  };
}
