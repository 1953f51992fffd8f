import { mergeDetails } from '@/store/detail/detailSections';

import { buildAnime } from '../../../fakes/builders';
import { buildCast, buildDetail, buildEpisodes } from '../../../fakes/detailBuilders';

const cached = buildDetail(buildAnime(1, { synopsisJa: 'あらすじ', xUrl: 'https://x.com/example' }), {
  episodes: buildEpisodes(1, 2),
  credits: buildCast(1, 2),
  failedSections: ['staff'],
});

it('keeps the cached content of each section that an outage affects, and marks it for another request', () => {
  const fresh = buildDetail(buildAnime(1, { synopsisEn: 'Synopsis' }), {
    episodes: buildEpisodes(1, 3),
    failedSections: ['cast', 'staff'],
    degradedSections: ['synopsis'],
  });
  expect(mergeDetails(fresh, cached)).toMatchObject({
    anime: { synopsisJa: 'あらすじ', xUrl: 'https://x.com/example' },
    episodes: fresh.episodes,
    credits: cached.credits,
    failedSections: ['staff'],
    degradedSections: ['cast', 'synopsis'],
  });
});

it('drops credits and links that a complete response no longer has', () => {
  expect(mergeDetails(buildDetail(buildAnime(1)), cached)).toMatchObject({
    anime: { xUrl: null },
    credits: [],
    failedSections: [],
    degradedSections: [],
  });
});
