import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { EntryComparison } from '@/components/anime/EntryComparison';
import { Button } from '@/components/controls/Button';
import { LIST_FOCUS_PROPS } from '@/components/listFocusProps';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type { ImportChangeType, PlannedTitle } from '@mitacho/core/backup/planImport';

import { Note } from './Note';
import { usePlannedMetadata } from '../hooks/usePlannedMetadata';

interface PlannedTitlesSheetProps {
  changeType: ImportChangeType;
  titles: PlannedTitle[];
  preferredAnimeIds: ReadonlySet<number>;
  onChangePreferred: (animeIds: ReadonlySet<number>) => void;
  onClose: () => void;
}

export function PlannedTitlesSheet({
  changeType,
  titles,
  preferredAnimeIds,
  onChangePreferred,
  onClose,
}: PlannedTitlesSheetProps) {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const { getMetadata, downloadPhase } = usePlannedMetadata(titles);
  const choiceAnimeIds = titles.filter(({ hasChoice }) => hasChoice).map(({ animeId }) => animeId);

  function selectVersion(animeId: number, isFileVersion: boolean) {
    const animeIds = new Set(preferredAnimeIds);
    if (isFileVersion) animeIds.add(animeId);
    else animeIds.delete(animeId);
    onChangePreferred(animeIds);
  }

  function renderTitle({ animeId, libraryEntry, fileEntry, hasChoice, isCombined }: PlannedTitle) {
    const anime = getMetadata(animeId);
    return (
      <EntryComparison
        testID={`import-title-${animeId}`}
        title={(anime ? undefined : fileEntry?.fallbackTitle) ?? formatTitle(animeId, anime)}
        episodesTotal={anime?.episodesTotal ?? null}
        versions={[
          {
            label: t(`backup.preview.${isCombined ? 'combinedVersion' : 'libraryVersion'}`),
            entry: libraryEntry,
          },
          { label: t('backup.preview.fileVersion'), entry: fileEntry },
        ]}
        selectedIndex={!hasChoice || preferredAnimeIds.has(animeId) ? 1 : 0}
        onSelect={hasChoice ? (index) => selectVersion(animeId, index === 1) : undefined}
      />
    );
  }

  const footer = (
    <>
      {downloadPhase && (
        <Note isWarning={downloadPhase === 'failed'} text={t(`backup.metadata.${downloadPhase}`)} />
      )}
      <Button label={t('common.actions.done')} onPress={onClose} />
      {choiceAnimeIds.length > 1 && (
        <Button
          variant="secondary"
          label={t('backup.preview.takeAll')}
          onPress={() => onChangePreferred(new Set([...preferredAnimeIds, ...choiceAnimeIds]))}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      hasListContent
      testID="import-titles"
      title={t(`backup.preview.titleLists.${changeType}`)}
      footer={footer}
      onClose={onClose}
    >
      <FlashList
        {...LIST_FOCUS_PROPS}
        tabIndex={0}
        data={titles}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => renderTitle(item)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg } });
