import { chunk } from 'es-toolkit/array/chunk';
import { useCallback, useMemo, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { useEntryEditor } from '@/features/entry';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { toggleEpisode } from '@/store/library/editProgress';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import type { Episode } from '@mitacho/core/catalogue/animeDetail';
import { findWatchDate } from '@mitacho/core/library/watchLog';

import { EpisodeRangePicker } from './EpisodeRangePicker';
import { EpisodeRow } from './EpisodeRow';
import { RowList } from './RowList';

const COLLAPSED_ROW_COUNT = 5;
/** Bounds the mounted rows of a long series. */
const RANGE_SIZE = 50;

/** Starts with the rows around the next episode, which stay in position while the viewer taps them. */
export function EpisodeList({ target, episodes }: { target: EditTarget; episodes: Episode[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { entry, activeRewatch, progress: watchedEpisodes } = useEntryEditor(target);
  const watchedRowCount = episodes.filter(({ number }) => number <= watchedEpisodes).length;

  const maxStartIndex = Math.max(0, episodes.length - COLLAPSED_ROW_COUNT);
  const preferredStartIndex = Math.min(Math.max(0, watchedRowCount - 1), maxStartIndex);
  const [startIndex, setStartIndex] = useState(preferredStartIndex);
  if (watchedRowCount < startIndex || watchedRowCount > startIndex + COLLAPSED_ROW_COUNT)
    setStartIndex(preferredStartIndex);

  const ranges = useMemo(() => chunk(episodes, RANGE_SIZE), [episodes]);
  const [rangeIndex, setRangeIndex] = useState<number>();
  const isExpanded = rangeIndex !== undefined;
  const visibleEpisodes =
    (isExpanded && ranges[rangeIndex]) || episodes.slice(startIndex, startIndex + COLLAPSED_ROW_COUNT);
  const toggleLabel = isExpanded
    ? t('detail.list.showFewer')
    : t('detail.list.showAll', { total: episodes.length });
  const handlePress = useCallback(
    (episodeNumber: number) => dispatch(toggleEpisode(target, episodeNumber)),
    [dispatch, target],
  );

  return (
    <>
      {isExpanded && ranges.length > 1 && (
        <EpisodeRangePicker ranges={ranges} rangeIndex={rangeIndex} onChange={setRangeIndex} />
      )}
      <RowList>
        {visibleEpisodes.map((episode) => (
          <EpisodeRow
            key={episode.number}
            episode={episode}
            isWatched={episode.number <= watchedEpisodes}
            watchedOn={findWatchDate((activeRewatch ?? entry)?.watchLog, episode.number)}
            isNext={
              (entry?.status === 'watching' || activeRewatch !== undefined) &&
              episode === episodes[watchedRowCount]
            }
            onPress={handlePress}
          />
        ))}
        {episodes.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="text"
            label={toggleLabel}
            aria-label={`${t('detail.sections.episodes.title')}: ${toggleLabel}`}
            aria-expanded={isExpanded}
            onPress={() =>
              setRangeIndex(
                isExpanded
                  ? undefined
                  : Math.min(Math.floor(watchedRowCount / RANGE_SIZE), ranges.length - 1),
              )
            }
          />
        )}
      </RowList>
      <AppText variant="caption" color="secondaryText">
        {t('detail.episodes.hint')}
      </AppText>
    </>
  );
}
