import { createJikanRecord } from './createJikanRecord';
import type { JikanRecord } from './JikanRecord';
import { getArticleUrl } from '../encyclopedia/createMediaWikiRouter';
import type { SampleWork } from '../samples/loadSampleData';
import type { SampleSong } from '../samples/SampleDetail';

/** Returns strings such as `2: "Haru (晴る)" by Yorushika (ヨルシカ)`. */
function formatThemes(songs: SampleSong[], kind: SampleSong['kind']): string[] {
  const formatName = (name: string, romaji?: string) => (romaji ? `${romaji} (${name})` : name);
  return songs
    .filter((song) => song.kind === kind)
    .map(
      (song, index) =>
        `${index + 1}: "${formatName(song.title, song.titleRomaji)}" by ${formatName(song.artist, song.artistRomaji)}`,
    );
}

function listExternalLinks(work: SampleWork) {
  return [
    { name: 'Official Site', url: work.officialSiteUrl },
    { name: `@${work.xHandle}`, url: work.xHandle && `https://twitter.com/${work.xHandle}` },
    { name: 'Wikipedia', url: getArticleUrl(work) },
  ].filter(({ url }) => url);
}

/** The addresses are fictional. */
function createVideoLinks({ animeId, isUpcoming }: SampleWork) {
  const serviceNames = isUpcoming ? [] : ['Crunchyroll', 'Netflix'];
  return {
    trailer: { youtube_id: String(animeId).padStart(11, '0') },
    streaming: serviceNames.map((name) => ({
      name,
      url: `https://${name.toLowerCase()}.example/${animeId}`,
    })),
  };
}

/** Returns the `/anime/{id}/full` record of every work. */
export function createFullRecords(works: SampleWork[]): JikanRecord[] {
  const titlesById = new Map(works.map(({ animeId, titleRomaji }) => [animeId, titleRomaji]));
  return works.map((work) => ({
    ...createJikanRecord(work),
    relations: Object.entries(work.relations).map(([relation, animeIds]) => ({
      relation,
      entry: animeIds.map((animeId) => ({ mal_id: animeId, type: 'anime', name: titlesById.get(animeId) })),
    })),
    theme: { openings: formatThemes(work.songs, 'OP'), endings: formatThemes(work.songs, 'ED') },
    external: listExternalLinks(work),
    ...(work.memberCount > 0 && createVideoLinks(work)),
  }));
}
