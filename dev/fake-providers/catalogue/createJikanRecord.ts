import dayjs from 'dayjs';

import type { JikanRecord } from './JikanRecord';
import { formatJapanTime } from '../formatJapanTime';
import type { SampleWork } from '../samples/loadSampleData';
import { DEMOGRAPHIC_IDS, GENRE_IDS, type SampleTitle, THEME_IDS } from '../samples/SampleTitle';

export function formatJikanTimestamp(date: string | null): string | null {
  return date && `${date}T00:00:00+00:00`;
}

function formatAiredText({ airedFrom, airedTo, episodeCount }: SampleTitle): string {
  const dates = episodeCount === 1 ? [airedFrom] : [airedFrom, airedTo];
  return airedFrom
    ? dates.map((date) => (date ? dayjs(date).format('MMM D, YYYY') : '?')).join(' to ')
    : 'Not available';
}

function formatDuration({ episodeMinutes, episodeCount }: SampleTitle): string {
  if (!episodeMinutes) return 'Unknown';
  const hourText = episodeMinutes >= 60 ? `${Math.floor(episodeMinutes / 60)} hr ` : '';
  return `${hourText}${episodeMinutes % 60} min${episodeCount === 1 ? '' : ' per ep'}`;
}

function formatStatus({ isUpcoming, isAiring }: SampleTitle): string {
  if (isUpcoming) return 'Not yet aired';
  return isAiring ? 'Currently Airing' : 'Finished Airing';
}

function createBroadcast({ show }: SampleWork) {
  if (!show || show.isRerun) return { day: null, time: null, timezone: null };
  const [date, time] = formatJapanTime(show.premiereMs).split(' ');
  return { day: `${dayjs(date).format('dddd')}s`, time: time?.slice(0, 5), timezone: 'Asia/Tokyo' };
}

function createResources<Name extends string>(idsByName: Record<Name, number>, names: Name[] = []) {
  return names.map((name) => ({ mal_id: idsByName[name], type: 'anime', name }));
}

/** Returns the record of `title` in the `/anime` list. */
export function createJikanRecord(title: SampleWork): JikanRecord {
  // Jikan gives a season to television series only.
  const hasSeason = title.type === 'TV';
  return {
    mal_id: title.animeId,
    title: title.titleRomaji,
    title_english: title.titleEn,
    title_japanese: title.titleJa,
    title_synonyms: title.synonyms,
    type: title.type,
    episodes: title.episodeCount,
    status: formatStatus(title),
    airing: title.isAiring,
    aired: {
      from: formatJikanTimestamp(title.airedFrom),
      to: title.episodeCount === 1 ? null : formatJikanTimestamp(title.airedTo),
      string: formatAiredText(title),
    },
    broadcast: createBroadcast(title),
    duration: formatDuration(title),
    rating: null,
    members: title.memberCount,
    synopsis: title.synopsis,
    season: hasSeason ? title.season : null,
    year: hasSeason ? title.year : null,
    studios: title.studios.map(({ id, name }) => ({ mal_id: id, type: 'anime', name })),
    genres: createResources(GENRE_IDS, title.genres),
    explicit_genres: [],
    themes: createResources(THEME_IDS, title.themes),
    demographics: createResources(DEMOGRAPHIC_IDS, title.demographics),
    source: title.source ?? 'Unknown',
    score: title.score ?? null,
  };
}
