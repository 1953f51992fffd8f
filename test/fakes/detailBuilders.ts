import { range } from 'es-toolkit';

import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import type { AnimeDetail, Credit, Episode, ThemeSong } from '@mitacho/core/catalogue/animeDetail';

export function buildDetail(anime: AnimeCache, overrides: Partial<AnimeDetail> = {}): AnimeDetail {
  return {
    anime,
    episodes: [],
    credits: [],
    relations: [],
    themeSongs: [],
    failedSections: [],
    ...overrides,
  };
}

export function buildEpisodes(animeId: number, episodeCount: number): Episode[] {
  return range(1, episodeCount + 1).map((number) => ({
    animeId,
    number,
    title: `サブタイトル${number}`,
    airedAt: '2023-09-29T00:00:00.000Z',
  }));
}

export function buildCast(animeId: number, creditCount: number): Credit[] {
  return range(1, creditCount + 1).map((number) => ({
    animeId,
    kind: 'cast',
    name: `声優${number}`,
    role: '',
    character: `キャラクター${number}`,
  }));
}

export function buildSongs(animeId: number, songCount: number): ThemeSong[] {
  return range(1, songCount + 1).map((order) => ({
    animeId,
    kind: 'OP',
    order,
    song: `Song ${order}`,
    artist: 'Artist',
    previewUrl: null,
    previewCheckedAt: null,
  }));
}
