import { escape } from 'es-toolkit/string/escape';

import type { AnimeCache, MediaType, MetadataByAnimeId } from '../../catalogue/anime';
import { formatPartialDate, getCompletionDate } from '../../library/completionDate';
import type { LibraryEntry } from '../../library/libraryEntry';
import { countFinishedRewatches, getActiveRewatch } from '../../library/progress';
import { formatMalStatus } from '../tracker/trackerStatus';

const UNKNOWN_DATE = '0000-00-00';

const MAL_MEDIA_TYPES: Record<MediaType, string> = {
  tv: 'TV',
  movie: 'Movie',
  ova: 'OVA',
  ona: 'ONA',
  special: 'Special',
  music: 'Music',
  other: 'Unknown',
};

/** XML 1.0 allows these characters in no form, escaped or not. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function formatElement(name: string, fields: Record<string, string | number>): string {
  const lines = Object.entries(fields).map(
    ([field, value]) =>
      `    <${field}>${escape(String(value).replace(FORBIDDEN_CHARACTER_PATTERN, ''))}</${field}>`,
  );
  return [`  <${name}>`, ...lines, `  </${name}>`].join('\n');
}

function formatMalDate(partialDate = ''): string {
  return partialDate + UNKNOWN_DATE.slice(partialDate.length);
}

function formatEntry(entry: LibraryEntry, anime: AnimeCache | undefined, shouldOverwrite: boolean): string {
  const rewatch = getActiveRewatch(entry);
  const completionDate = getCompletionDate(entry);
  return formatElement('anime', {
    series_animedb_id: entry.animeId,
    series_title: anime?.titleRomaji ?? entry.fallbackTitle ?? '',
    series_type: MAL_MEDIA_TYPES[anime?.mediaType ?? 'other'],
    series_episodes: anime?.episodesTotal ?? (rewatch ? entry.watchedEpisodes : 0),
    my_id: 0,
    my_watched_episodes: (rewatch ?? entry).watchedEpisodes,
    my_start_date: formatMalDate(entry.startedOn),
    my_finish_date: formatMalDate(
      entry.stoppedOn ?? (completionDate ? formatPartialDate(completionDate) : ''),
    ),
    my_score: entry.userScore ?? 0,
    my_status: formatMalStatus(entry),
    my_comments: entry.note ?? '',
    my_times_watched: countFinishedRewatches(entry),
    // A comma separates tags. Its full-width form has the same tag key.
    my_tags: entry.tags?.map((tag) => tag.replaceAll(',', '，')).join(', ') ?? '',
    my_rewatching: Number(rewatch !== undefined),
    // With 0, MyAnimeList skips a title that the list already has.
    update_on_import: Number(shouldOverwrite),
  });
}

export function formatMalXml(
  entries: readonly LibraryEntry[],
  metadata: MetadataByAnimeId,
  { shouldOverwrite = false } = {},
): string {
  return [
    '<?xml version="1.0" encoding="UTF-8" ?>',
    '<myanimelist>',
    formatElement('myinfo', { user_export_type: 1, user_total_anime: entries.length }),
    ...entries.map((entry) => formatEntry(entry, metadata[entry.animeId], shouldOverwrite)),
    '</myanimelist>\n',
  ].join('\n');
}
