import { xor } from 'es-toolkit/array/xor';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CoverImage } from '@/components/anime/CoverImage';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/OptionRow';
import { SearchableList } from '@/components/controls/SearchableList';
import { EmptyState } from '@/components/feedback/EmptyState';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntriesByStatus } from '@/store/library/librarySelectors';
import { selectTopTenIds, setTopTen } from '@/store/library/topTen';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { type LibraryEntry, MAX_TOP_RANK } from '@mitacho/core/library/libraryEntry';
import { listTopTenCandidates } from '@mitacho/core/library/topTen';
import { createNameKey } from '@mitacho/core/search/searchKey';
import { getSearchKey } from '@mitacho/core/search/titleKeys';

/** The choices are saved on closing, as one change that can be undone. */
export function TitlePickerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatTitle = useTitleFormatter();
  const entriesByStatus = useAppSelector(selectEntriesByStatus);
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const savedIds = useAppSelector(selectTopTenIds);
  const [draftIds, setDraftIds] = useState<number[]>();
  const rankedIds = draftIds ?? savedIds;
  const isFull = rankedIds.length >= MAX_TOP_RANK;
  const candidates = useMemo(() => listTopTenCandidates(entriesByStatus), [entriesByStatus]);

  const getEntryKey = useCallback(
    ({ animeId }: LibraryEntry) => {
      const anime = metadata[animeId];
      return anime ? getSearchKey(anime) : createNameKey(formatTitle(animeId, anime));
    },
    [formatTitle, metadata],
  );

  function saveAndClose() {
    if (draftIds) dispatch(setTopTen(draftIds));
    onClose();
  }

  function renderItem({ animeId, status, userScore }: LibraryEntry) {
    const rank = rankedIds.indexOf(animeId) + 1;
    const facts = [
      rank > 0 && t('library.topTen.rank', { rank }),
      t(`common.status.${status}`),
      userScore && `★${userScore}`,
    ];
    return (
      <OptionRow
        role="checkbox"
        label={formatTitle(animeId, metadata[animeId])}
        description={facts.filter(Boolean).join(' · ')}
        leading={<CoverImage anime={metadata[animeId]} style={styles.cover} />}
        isSelected={rank > 0}
        disabled={isFull && rank === 0}
        onPress={() => setDraftIds(xor(rankedIds, [animeId]))}
      />
    );
  }

  const footer = (
    <>
      {isFull && (
        <AppText role="status" variant="caption" color="secondaryText">
          {t('library.topTen.full')}
        </AppText>
      )}
      <Button label={t('common.actions.done')} onPress={saveAndClose} />
    </>
  );
  return (
    <BottomSheet
      hasListContent
      title={t('library.topTen.chooseTitle', { rankedCount: rankedIds.length, limit: MAX_TOP_RANK })}
      footer={footer}
      onClose={saveAndClose}
    >
      <SearchableList
        items={candidates}
        getSearchKey={getEntryKey}
        keywordLabel={t('library.topTen.find')}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t(candidates.length > 0 ? 'library.noMatches.title' : 'library.empty.title')}
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ cover: { width: 36 } });
