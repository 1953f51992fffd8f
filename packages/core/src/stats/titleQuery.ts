import { type Dimension, DIMENSIONS, getCategories } from './dimensions';
import { isInPeriod, type Period } from './period';
import { getRemainingMinutes, type StatsTitle } from './statsTitle';
import { LIBRARY_STATUSES } from '../library/libraryEntry';

export const TITLE_SCOPES = [
  'finished',
  'scored',
  'started',
  'viewed',
  'inProgress',
  ...LIBRARY_STATUSES,
] as const;

export const MISSING_FIELDS = [
  'progress',
  'episodeLength',
  'remainingTime',
  'finishYear',
  'finishMonth',
  'finishDay',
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

function isInScope(title: StatsTitle, scope: TitleScope, period: Period): boolean {
  const { entry } = title;
  const isFinishedInPeriod = title.isFinished && isInPeriod(title.finishDate, period);
  switch (scope) {
    case 'finished':
      return isFinishedInPeriod;
    case 'scored':
      return isFinishedInPeriod && entry.userScore !== undefined;
    case 'started':
      return isFinishedInPeriod || (entry.status === 'watching' && isInPeriod(title.startDate, period));
    case 'viewed':
      // The episodes of an unfinished title have no date, so they count in all time only.
      return isFinishedInPeriod || (period.unit === 'all' && entry.watchedEpisodes > 0);
    case 'inProgress':
      return entry.status === 'watching' && entry.inactiveReason !== 'dropped';
    default:
      return entry.status === scope;
  }
}

function isFieldMissing(title: StatsTitle, field: MissingField): boolean {
  switch (field) {
    case 'progress':
      return title.entry.watchedEpisodes === 0;
    case 'episodeLength':
      return title.watchedMinutes === null;
    case 'remainingTime':
      return getRemainingMinutes(title) === null;
    case 'finishYear':
      return title.finishDate === null;
    case 'finishMonth':
      return title.finishDate?.month === undefined;
    case 'finishDay':
      return title.finishDate?.day === undefined;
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
  return titles.filter(
    (title) =>
      isInScope(title, scope, period) &&
      (!category || getCategories(title, category.dimension).some(({ id }) => id === category.id)) &&
      (!missingField || isFieldMissing(title, missingField)),
  );
}
