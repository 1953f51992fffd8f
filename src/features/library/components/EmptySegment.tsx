import { useRouter } from 'expo-router';

import { STATUS_ICON_NAMES } from '@/components/anime/StatusIcon';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntries } from '@/store/library/librarySelectors';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import type { LibraryStatus } from '@mitacho/core/library/libraryEntry';
import { isAwaitingSearchKeys } from '@mitacho/core/library/searchEntries';

export function EmptySegment({ status }: { status: LibraryStatus }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon={`${STATUS_ICON_NAMES[status]}-outline`}
      title={t('library.empty.title')}
      message={t(`library.empty.messages.${status}`)}
    >
      <Button icon="search" label={t('library.empty.action')} onPress={() => router.navigate('/search')} />
    </EmptyState>
  );
}

export function NoMatches({ onClearQuery }: { onClearQuery: () => void }) {
  const { t } = useTranslation();
  const isIndexing = isAwaitingSearchKeys(
    useAppSelector(selectEntries),
    useAppSelector(selectMetadataByAnimeId),
  );
  return (
    <EmptyState
      icon="search-outline"
      title={t('library.noMatches.title')}
      message={t(isIndexing ? 'library.noMatches.indexingMessage' : 'library.noMatches.message')}
    >
      <Button variant="secondary" label={t('library.noMatches.action')} onPress={onClearQuery} />
    </EmptyState>
  );
}
