import { escape } from 'es-toolkit/string/escape';

import { formatMalDate } from './malDate';
import { getMalStatus } from './malStatus';
import type { AnimeCache, MediaType, MetadataByAnimeId } from '../catalogue/anime';
import { getCompletionDate } from '../library/completionDate';
import type { LibraryEntry } from '../library/libraryEntry';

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

function formatEntry(entry: LibraryEntry, anime: AnimeCache | undefined): string {
  const status = getMalStatus(entry);
  return formatElement('anime', {
    series_animedb_id: entry.animeId,
    series_title: anime?.titleRomaji ?? '',
    series_type: MAL_MEDIA_TYPES[anime?.mediaType ?? 'other'],
    series_episodes: anime?.episodesTotal ?? 0,
    my_id: 0,
    my_watched_episodes: entry.watchedEpisodes,
    my_start_date: formatMalDate(null),
    my_finish_date: formatMalDate(status.hasFinishDate ? getCompletionDate(entry) : null),
    my_score: entry.userScore ?? 0,
    my_status: status.name,
    my_times_watched: 0,
    // Without this flag MyAnimeList skips a title that the list already has.
    update_on_import: 1,
  });
}

export function formatMalXml(entries: readonly LibraryEntry[], metadata: MetadataByAnimeId): string {
  return [
    '<?xml version="1.0" encoding="UTF-8" ?>',
    '<myanimelist>',
    formatElement('myinfo', { user_export_type: 1, user_total_anime: entries.length }),
    ...entries.map((entry) => formatEntry(entry, metadata[entry.animeId])),
    '</myanimelist>\n',
  ].join('\n');
}
