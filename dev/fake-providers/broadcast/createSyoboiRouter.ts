import { escape } from 'es-toolkit';
import { Router } from 'express';
import { z } from 'zod';

import { listCalendarTitles } from './CalendarTitle';
import { CHANNELS } from './channels';
import { createTitleItem } from './createTitleItem';
import { ENTRY_LEAD_MS, listProgramItems } from './listProgramItems';
import { formatJapanTime } from '../formatJapanTime';
import type { SampleData } from '../samples/loadSampleData';

const MAX_PROGRAM_ROW_COUNT = 5_000;
const MAX_TITLE_ID_COUNT = 100;

type Item = Record<string, string | number | undefined>;

const rangeBoundSchema = z
  .string()
  .regex(/^\d{8}_\d{6}$/)
  .transform((text) => Date.parse(text.replace(/(....)(..)(..)_(..)(..)(..)/, '$1-$2-$3T$4:$5:$6+09:00')))
  .pipe(z.number());
const rangeSchema = z
  .string()
  .transform((text) => text.split('-'))
  .pipe(z.tuple([rangeBoundSchema, rangeBoundSchema]));
const sinceSchema = z
  .string()
  .endsWith('-')
  .transform((text) => text.slice(0, -1))
  .pipe(rangeBoundSchema);
const titleIdsSchema = z
  .string()
  .transform((text) => text.split(',').map(Number))
  .pipe(z.array(z.int()).max(MAX_TITLE_ID_COUNT));

function formatElement(name: string, content: string): string {
  return `<${name}>${content}</${name}>`;
}

function formatFields(item: Item): string {
  return Object.entries(item)
    .map(([name, value = '']) => formatElement(name, escape(String(value))))
    .join('');
}

/** @param items Undefined for an invalid request. That and "no rows" are result codes under HTTP 200. */
function formatResponse(table: string, items: Item[] | undefined): string {
  const rows = items?.map((item) => formatElement(`${table}Item`, formatFields(item))).join('');
  const result = formatElement('Result', formatFields({ Code: rows ? 200 : items ? 404 : 400, Message: '' }));
  const content = rows ? formatElement(`${table}Items`, rows) + result : result;
  return `<?xml version="1.0" encoding="UTF-8"?>${formatElement(`${table}LookupResponse`, content)}`;
}

/** Returns undefined when `sinceText` is present and invalid. */
function filterByLastUpdate<Row extends { LastUpdate: string }>(rows: Row[], sinceText: unknown) {
  if (sinceText === undefined) return rows;
  const { data: sinceMs } = sinceSchema.safeParse(sinceText);
  return sinceMs === undefined
    ? undefined
    : rows.filter(({ LastUpdate }) => LastUpdate >= formatJapanTime(sinceMs));
}

export function createSyoboiRouter(sampleData: SampleData): Router {
  const titles = listCalendarTitles(sampleData);

  function lookUpPrograms({ Range, LastUpdate }: Record<string, unknown>) {
    const { data: sinceMs } = sinceSchema.safeParse(LastUpdate);
    const range =
      Range === undefined && sinceMs !== undefined
        ? ([sinceMs + ENTRY_LEAD_MS, Date.now() + ENTRY_LEAD_MS] as const)
        : rangeSchema.safeParse(Range).data;
    if (!range) return undefined;
    const items = titles.flatMap((title) => listProgramItems(title, range[0], range[1]));
    return filterByLastUpdate(items, LastUpdate)?.slice(0, MAX_PROGRAM_ROW_COUNT);
  }

  function lookUpTitles({ TID: titleIdsText, LastUpdate }: Record<string, unknown>) {
    // The wildcard returns ids only.
    if (titleIdsText === '*')
      return filterByLastUpdate(titles.map(createTitleItem), LastUpdate)?.map(({ TID }) => ({ TID }));
    const { data: titleIds } = titleIdsSchema.safeParse(titleIdsText);
    if (!titleIds) return undefined;
    return filterByLastUpdate(
      titles.filter(({ calendarId }) => titleIds.includes(calendarId)).map(createTitleItem),
      LastUpdate,
    );
  }

  return Router().get('/db.php', ({ query }, response) => {
    response.type('xml');
    if (query.Command === 'ProgLookup') response.send(formatResponse('Prog', lookUpPrograms(query)));
    else if (query.Command === 'TitleLookup') response.send(formatResponse('Title', lookUpTitles(query)));
    else if (query.Command === 'ChLookup') response.send(formatResponse('Ch', Object.values(CHANNELS)));
    else response.status(400).type('text').send('Unknown Command');
  });
}
