import { useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';

const MAX_NAME_COUNT = 5;

/** Returns a function that names the first few titles, one on each line, and counts the rest. */
export function useTitleNames(): (animeIds: number[]) => string {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const metadata = useAppSelector(selectMetadataByAnimeId);
  return (animeIds) => {
    const lines = animeIds
      .slice(0, MAX_NAME_COUNT)
      .map((animeId) => `• ${formatTitle(animeId, metadata[animeId])}`);
    if (animeIds.length > lines.length)
      lines.push(t('sync.status.moreTitles', { titleCount: animeIds.length - lines.length }));
    return lines.join('\n');
  };
}
