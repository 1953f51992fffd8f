import { mapValues } from 'es-toolkit/object/mapValues';
import { omitBy } from 'es-toolkit/object/omitBy';
import { z } from 'zod';

import { DIMENSIONS } from './dimensions';
import { CALENDAR_UNITS, getStartDate } from './period';
import { MISSING_FIELDS, TITLE_SCOPES, type TitleQuery } from './titleQuery';

const MAX_YEAR = 9999;

const integerSchema = z.coerce.number().int();

const periodSchema = z.union([
  z.object({ unit: z.literal('all') }),
  z.object({ unit: z.enum(CALENDAR_UNITS), index: integerSchema }).refine((period) => {
    const { year } = getStartDate(period);
    return year >= 0 && year <= MAX_YEAR;
  }),
]);

const querySchema = z.object({
  scope: z.enum(TITLE_SCOPES),
  period: periodSchema,
  category: z.object({ dimension: z.enum(DIMENSIONS), id: integerSchema }).optional(),
  missingField: z.enum(MISSING_FIELDS).optional(),
});

export function formatQueryParams({ period, category, ...otherFields }: TitleQuery): Record<string, string> {
  // A browser sends no fragment to the host, which could guess a tag from its id.
  const categoryParams = category?.dimension === 'tag' ? { dimension: 'tag', '#': category.id } : category;
  return mapValues(
    omitBy({ ...otherFields, ...period, ...categoryParams }, (value) => value === undefined),
    String,
  );
}

/** The inverse of `formatQueryParams`. Returns null when the route parameters are invalid. */
export function parseQueryParams(params: Record<string, unknown>): TitleQuery | null {
  const category = params.dimension === undefined ? undefined : { ...params, id: params.id ?? params['#'] };
  return querySchema.safeParse({ ...params, period: params, category }).data ?? null;
}
