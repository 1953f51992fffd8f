import { memoize, range } from 'es-toolkit';
import { Router } from 'express';
import sharp from 'sharp';

import type { PopularAnime, SeasonResponse } from '@mitacho/core/catalogue/catalogueApi';
import { formatTimestamp } from '@mitacho/core/primitives';
import { addWeeks, getBroadcastTime, getWeekStartMs } from '@mitacho/core/schedule/broadcastTime';
import type { ScheduleResponse } from '@mitacho/core/schedule/schedule';

import { ALL_SHOWS, buildCatalogue, countAiredEpisodes, getEpisodeStartMs } from './seasonCatalogue';
import { drawCover } from '../../../../dev/fake-providers/covers/drawCover';
import { convertToAnimeCache } from '../../../../functions/src/catalogue/convertToAnimeCache';
import { buildDetail } from '../../../fakes/detailBuilders';
import { parseJapanTime } from '../../../fakes/scheduleBuilders';
import { startTitleListServer } from '../../../fakes/startTitleListServer';
import { stack } from '../stack';

const DISTINCT_COVER_COUNT = 23;

const renderCover = memoize((coverIndex: number) =>
  sharp(Buffer.from(drawCover(coverIndex, '')))
    .webp()
    .toBuffer(),
);

function listAnime(nowMs: number) {
  const options = { coverBaseUrl: stack.coverUrl, fetchedAt: formatTimestamp(nowMs) };
  return buildCatalogue(nowMs).map((title) => convertToAnimeCache(title, options));
}

function buildSchedule(nowMs: number): ScheduleResponse {
  const { weekStart } = getBroadcastTime(nowMs);
  const slots = ALL_SHOWS.flatMap((show) =>
    range(1, show.episodesTotal + 1).map((episodeNumber) => ({
      ...getBroadcastTime(getEpisodeStartMs(show, episodeNumber)),
      animeId: show.animeId,
      title: show.titleJa,
      channel: 'TOKYO MX',
      durationMinutes: 30,
      episodeNumber,
      titleEpisodeNumber: episodeNumber,
      isFirstEpisode: episodeNumber === 1,
      isFinalEpisode: episodeNumber === show.episodesTotal,
    })),
  ).filter((slot) => [weekStart, addWeeks(weekStart, 1)].includes(slot.weekStart));
  return {
    slots,
    fetchedAt: formatTimestamp(nowMs),
    anime: listAnime(nowMs)
      .filter(({ animeId }) => slots.some((slot) => slot.animeId === animeId))
      .map((metadata) => ({ ...metadata, hasCover: true, metadata })),
    airedEpisodeCounts: ALL_SHOWS.map((show) => ({
      animeId: show.animeId,
      episodeCount: countAiredEpisodes(show, getWeekStartMs(weekStart)),
    })).filter(({ episodeCount }) => episodeCount > 0),
  };
}

function createSeasonRouter(getNowMs: () => number): Router {
  const findAnime = (animeId: string) =>
    listAnime(getNowMs()).find((anime) => anime.animeId === Number(animeId));
  return Router()
    .get('/schedule', (_request, response) => void response.json(buildSchedule(getNowMs())))
    .get('/popular-anime', (_request, response) => {
      const allTime = listAnime(getNowMs()).filter(({ animeId }) => animeId <= 6);
      response.json({ thisSeason: allTime, allTime } satisfies PopularAnime);
    })
    .get('/season/:year/:season', ({ params }, response) => {
      const results = listAnime(getNowMs())
        .filter(({ year, season }) => year === Number(params.year) && season === params.season)
        .map((anime) => ({
          ...anime,
          prequelIds: ALL_SHOWS.flatMap((show) => (show.animeId === anime.animeId && show.prequelId) || []),
        }));
      response.json({ results } satisfies SeasonResponse);
    })
    .get('/anime/:animeId', ({ params }, response) => void response.json(findAnime(params.animeId)))
    .get('/detail/:animeId', ({ params }, response, next) => {
      const anime = findAnime(params.animeId);
      if (!anime) return next();
      const relations = ALL_SHOWS.filter(({ prequelId }) => prequelId === anime.animeId).map(
        ({ animeId, titleJa, titleEn }) => ({
          animeId: anime.animeId,
          relatedId: animeId,
          relation: 'Sequel',
          title: titleEn,
          titleJa,
          titleEn,
        }),
      );
      response.json(buildDetail(anime, { relations }));
    })
    .get('/covers/:animeId', async ({ params }, response) => {
      response.type('webp').send(await renderCover(Number(params.animeId) % DISTINCT_COVER_COUNT));
    });
}

/** Holds the simulated clock, and serves the public API as it stands at that time. */
export async function startSeasonServer(initialJapanTime: string) {
  let clockOffsetMs = 0;
  const getNowMs = () => Date.now() + clockOffsetMs;
  const server = await startTitleListServer([], [stack.appUrl], [createSeasonRouter(getNowMs)]);

  function setTime(japanTime: string) {
    clockOffsetMs = parseJapanTime(japanTime) - Date.now();
    server.publishTitles(buildCatalogue(getNowMs()), getNowMs());
  }

  setTime(initialJapanTime);
  return { url: server.url, close: server.close, getNowMs, setTime };
}

export type SeasonServer = Awaited<ReturnType<typeof startSeasonServer>>;
