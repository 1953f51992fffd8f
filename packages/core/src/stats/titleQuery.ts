import { sumBy } from 'es-toolkit/math/sumBy';

import { type Dimension, DIMENSIONS, getCategories } from './dimensions';
import { isInPeriod, type Period } from './period';
import {
  getDurationMinutes,
  getRemainingMinutes,
  getScoreDifference,
  getViewingStartDate,
  type StatsTitle,
} from './statsTitle';
import { createEpisodeCounter, type Viewing } from './viewings';
import { INACTIVE_REASONS, LIBRARY_STATUSES } from '../library/libraryEntry';

export const TITLE_SCOPES = [
  'finished',
  'scored',
  'started',
  'compared',
  // These two select the same titles, for the time and for the episode count.
  'viewed',
  'episodes',
  'inProgress',
  ...INACTIVE_REASONS,
  ...LIBRARY_STATUSES,
] as const;

export const MISSING_FIELDS = [
  'progress',
  'episodeLength',
  'remainingTime',
  'finishYear',
  'finishMonth',
  ...DIMENSIONS,
] as const;

export type TitleScope = (typeof TITLE_SCOPES)[number];
export type MissingField = (typeof MISSING_FIELDS)[number];

/** Identifies the titles that one statistic aggregates. */
export interface TitleQuery {
  scope: TitleScope;
  period: Period;
  category?: { dimension: Dimension; id: number };
  missingField?: MissingField;
}

const countAllEpisodes = (viewings: Viewing[]) => sumBy(viewings, (viewing) => viewing.progress);

/** Returns the titles with an episode in `period`. Their episodes and time are of all viewings in `period`. */
function findViewedTitles(titles: StatsTitle[], period: Period): StatsTitle[] {
  const countEpisodes = period.unit === 'all' ? countAllEpisodes : createEpisodeCounter(period);
  const viewedTitles: StatsTitle[] = [];
  for (const title of titles) {
    const watchedEpisodes = countEpisodes(title.viewings);
    if (watchedEpisodes === 0) continue;
    viewedTitles.push(
      watchedEpisodes === title.watchedEpisodes
        ? title
        : { ...title, watchedEpisodes, watchedMinutes: getDurationMinutes(title.anime, watchedEpisodes) },
    );
  }
  return viewedTitles;
}

function findTitlesInScope(titles: StatsTitle[], scope: TitleScope, period: Period): StatsTitle[] {
  const isFinishedInPeriod = (title: StatsTitle) => title.isFinished && isInPeriod(title.finishDate, period);
  switch (scope) {
    case 'finished':
      return titles.filter(isFinishedInPeriod);
    case 'scored':
      return titles.filter((title) => title.userScore !== undefined && isFinishedInPeriod(title));
    case 'compared':
      return titles.filter((title) => getScoreDifference(title) !== null && isFinishedInPeriod(title));
    case 'started':
      return titles.filter((title) =>
        title.entry.status === 'watching'
          ? isInPeriod(getViewingStartDate(title), period)
          : isFinishedInPeriod(title),
      );
    case 'viewed':
    case 'episodes':
      return findViewedTitles(titles, period);
    case 'inProgress':
      return titles.filter(({ entry }) => entry.status === 'watching' && entry.inactiveReason !== 'dropped');
    case 'on-hold':
    case 'dropped':
      return titles.filter(({ entry }) => entry.inactiveReason === scope);
    default:
      return titles.filter(({ entry }) => entry.status === scope);
  }
}

function isFieldMissing(title: StatsTitle, field: MissingField): boolean {
  switch (field) {
    case 'progress':
      return title.watchedEpisodes === 0;
    case 'episodeLength':
      return title.watchedMinutes === null;
    case 'remainingTime':
      return getRemainingMinutes(title) === null;
    case 'finishYear':
      return title.finishDate === null;
    case 'finishMonth':
      return title.finishDate?.month === undefined;
    default:
      return getCategories(title, field).length === 0;
  }
}

export function countMissing(titles: StatsTitle[], field: MissingField): number {
  return titles.reduce((count, title) => count + Number(isFieldMissing(title, field)), 0);
}

export function findTitles(
  titles: StatsTitle[],
  { scope, period, category, missingField }: TitleQuery,
): StatsTitle[] {
  const scopeTitles = findTitlesInScope(titles, scope, period);
  if (!category && !missingField) return scopeTitles;
  return scopeTitles.filter(
    (title) =>
      (!category || getCategories(title, category.dimension).some(({ id }) => id === category.id)) &&
      (!missingField || isFieldMissing(title, missingField)),
  );
}
