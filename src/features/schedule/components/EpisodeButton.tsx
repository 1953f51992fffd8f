import { STATUS_ICON_NAMES } from '@/components/anime/StatusIcon';
import { IconButton } from '@/components/controls/IconButton';
import { useEntryEditor } from '@/features/entry';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { catchUpProgress } from '@/store/library/editProgress';
import { selectMetadata } from '@/store/metadata/metadataSelectors';
import { statusColorNames } from '@/theme';
import { getEffectiveProgress } from '@mitacho/core/library/progress';
import type { Airing, AiringPhase } from '@mitacho/core/schedule/airings';
import { getLastTitleEpisodeNumber } from '@mitacho/core/schedule/schedule';

import { useScheduledAnime } from '../hooks/useScheduledAnime';

interface EpisodeButtonProps {
  animeId: number;
  airing: Airing;
  title: string;
  phase: AiringPhase;
}

/** Adds the title in one tap, records an episode that has started, and otherwise shows the status. */
export function EpisodeButton({ animeId, airing, title, phase }: EpisodeButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The library's metadata comes first, because the cached schedule can be older.
  const libraryMetadata = useAppSelector((state) => selectMetadata(state, animeId));
  const scheduledMetadata = useScheduledAnime(animeId)?.metadata;
  const target = { animeId, anime: libraryMetadata ?? scheduledMetadata };
  const { entry, episodesTotal, activeRewatch, applyEdit, openEntrySheet } = useEntryEditor(target);

  if (!entry) {
    const status = airing.isFirstEpisode && phase === 'upcoming' ? 'want' : 'watching';
    return (
      <IconButton
        variant="tinted"
        icon="add"
        label={t('schedule.addTitle', { title, status: t(`common.status.${status}`) })}
        onPress={() => applyEdit({ type: 'status', status })}
      />
    );
  }

  const { status } = entry;
  const episodeNumber = getLastTitleEpisodeNumber(airing);
  const isFirstViewing = (status === 'want' || status === 'watching') && !activeRewatch;
  if (
    phase === 'upcoming' ||
    !isFirstViewing ||
    episodeNumber === null ||
    episodeNumber > (episodesTotal ?? Infinity)
  )
    return (
      <IconButton
        variant="outlined"
        icon={STATUS_ICON_NAMES[status]}
        color={statusColorNames[status]}
        label={t('entry.changeStatus', { title, status: t(`common.status.${status}`) })}
        onPress={openEntrySheet}
      />
    );
  if (getEffectiveProgress(entry, episodesTotal) >= episodeNumber)
    return (
      <IconButton
        variant="outlined"
        icon="checkmark-circle"
        color="success"
        label={t('schedule.episodeWatched', { title, episodeNumber })}
        onPress={openEntrySheet}
      />
    );
  return (
    <IconButton
      variant="tinted"
      icon="checkmark"
      // It replaces the add button, where a bare check mark would read as "added".
      caption={t('schedule.recordCaption')}
      label={t('schedule.recordEpisode', { title, episodeNumber })}
      onPress={() => dispatch(catchUpProgress(target, episodeNumber))}
    />
  );
}
