import type { AxiosAdapter } from 'axios';
import { range } from 'es-toolkit';

import { createTitlePage, createTitleRow, getPageIndex } from '@mitacho/core/catalogue/titlePage';
import { DAY_MS } from '@mitacho/core/duration';
import type { ScheduleResponse } from '@mitacho/core/schedule/schedule';

import { buildAnime } from '../../fakes/builders';
import { buildSlot } from '../../fakes/scheduleBuilders';

const PAGE_COUNT = 4;
const CHANGE_RETENTION_DAYS = 35;

const formatDate = (dayOffset: number) =>
  new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);

/** An axios transport that serves the public files for the current day, on which every title has changed. */
export function createRecordingServer(animeIds: number[], airingIds: number[], requestLines: string[]) {
  const createPage = (ids: number[]) =>
    createTitlePage(
      ids.map((id) => createTitleRow(buildAnime(id, { titleJa: `作品 ${id} ${formatDate(0)}` }), true)),
    );

  function createSchedule(): ScheduleResponse {
    return {
      slots: airingIds.map((animeId) => buildSlot(`${formatDate(0)} 23:00`, { animeId, episodeNumber: 5 })),
      anime: airingIds.map((animeId) => ({ ...buildAnime(animeId), hasCover: true })),
      fetchedAt: new Date().toISOString(),
    };
  }

  function createBody(path: string): unknown {
    if (path === '/serveApi/schedule') return createSchedule();
    if (path.startsWith('/serveApi/catalogue-changes/')) return createPage(animeIds);
    if (path === '/serveApi/catalogue/manifest') {
      return {
        version: formatDate(0),
        pageCount: PAGE_COUNT,
        date: formatDate(0),
        changesSince: formatDate(-CHANGE_RETENTION_DAYS),
        changeDates: range(1 - CHANGE_RETENTION_DAYS, 1).map(formatDate),
      };
    }
    const pageIndex = /^\/serveApi\/catalogue\/[\d-]+\/(\d+)$/.exec(path)?.[1];
    return (
      pageIndex && createPage(animeIds.filter((id) => getPageIndex(id, PAGE_COUNT) === Number(pageIndex)))
    );
  }

  const sendRequest: AxiosAdapter = (config) => {
    const { method, url = '', headers } = config;
    requestLines.push(`${method} ${url} ${JSON.stringify([headers, config.data])}`);
    const { pathname } = new URL(url);
    const isCover = pathname.startsWith('/serveCoverImage/');
    return Promise.resolve({
      config,
      status: 200,
      statusText: 'OK',
      headers: { 'content-type': isCover ? 'image/png' : 'application/json' },
      data: isCover ? new ArrayBuffer(10) : createBody(pathname),
    });
  };
  return sendRequest;
}
