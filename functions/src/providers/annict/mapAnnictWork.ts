import { uniqBy } from 'es-toolkit';

import type { CommunityWork } from '../CommunityProvider';
import type { EpisodeTitle, JapaneseDetail } from '../detailRecords';
import { createXUrl, parseArticleTitle, parseOfficialSiteUrl } from '../parseLinks';
import type { AnnictWork, AnnictWorkDetail } from './annictSchemas';

const OTHER_ROLE = 'その他';

export function mapAnnictWork(work: AnnictWork): CommunityWork {
  return {
    communityId: work.annictId,
    animeId: work.malAnimeId,
    calendarId: work.syobocalTid,
    title: work.title,
  };
}

function mapEpisodes(episodes: AnnictWorkDetail['episodes']): EpisodeTitle[] {
  const numberedEpisodes = episodes.flatMap(({ number, numberText, title }) => {
    const labelNumber = Number(/^(?:第|#|ep\D*)?(\d+(?:\.\d+)?)/i.exec(numberText.normalize('NFKC'))?.[1]);
    // `number` truncates a recap's 5.5 to 5, which only its label reveals.
    const exactNumber = labelNumber % 1 > 0 ? labelNumber : (number ?? labelNumber);
    return Number.isInteger(exactNumber) ? [{ number: exactNumber, title }] : [];
  });
  return uniqBy(numberedEpisodes, ({ number }) => number);
}

export function mapAnnictWorkDetail(work: AnnictWorkDetail): JapaneseDetail {
  const otherRolesById = new Map(work.otherRoles.map(({ annictId, roleOther }) => [annictId, roleOther]));
  return {
    officialSiteUrl: parseOfficialSiteUrl(work.officialSiteUrl),
    xUrl: createXUrl(work.twitterUsername),
    articleTitle: parseArticleTitle(work.wikipediaUrl),
    episodes: mapEpisodes(work.episodes),
    cast: work.casts
      .filter(({ name }) => name)
      .map(({ name, character }) => ({ kind: 'cast', name, role: '', character: character?.name || null })),
    staff: work.staffs
      .filter(({ name }) => name)
      .map(({ annictId, name, roleText }) => ({
        kind: 'staff',
        name,
        role: (roleText === OTHER_ROLE && otherRolesById.get(annictId)) || roleText,
        character: null,
      })),
  };
}
