import { mergeEpisodes } from '../../../../functions/src/detail/mergeEpisodes';
import { mergeSongs } from '../../../../functions/src/detail/mergeSongs';
import type { SongNames } from '../../../../functions/src/providers/detailRecords';

describe('mergeEpisodes', () => {
  function listTitles(catalogueTitles: (string | null)[], sourceNumbers: number[], isShared = false) {
    const catalogueEpisodes = catalogueTitles.map((titleJa, index) => ({
      number: index + 1,
      titleJa,
      titleEn: 'English',
      airedAt: null,
    }));
    const episodes = sourceNumbers.map((number) => ({ number, title: `話${number}` }));
    return mergeEpisodes(catalogueEpisodes, [{ episodes, isShared }], catalogueTitles.length).map(
      ({ title }) => title,
    );
  }

  it('renumbers a season whose numbers continue from the previous one', () => {
    expect(listTitles([null, null], [13, 14])).toEqual(['話13', '話14']);
  });

  it('keeps the numbers of a list that only lacks its first episode', () => {
    expect(listTitles([null, null, null], [2, 3])).toEqual(['English', '話2', '話3']);
  });

  it('drops a prologue and extras beyond the episode total', () => {
    expect(listTitles([null, null], [0, 1, 2, 3])).toEqual(['話1', '話2']);
  });

  it("finds the title's part of a shared list by an episode title, or leaves the list unused", () => {
    expect(listTitles(['話３', null], [1, 2, 3, 4], true)).toEqual(['話3', '話4']);
    expect(listTitles([null, null], [1, 2, 3, 4], true)).toEqual(['English', 'English']);
  });
});

describe('mergeSongs', () => {
  function listTitles(catalogueTitles: SongNames['titles'][], calendarTitles: string[], isShared = false) {
    const buildSource = (titleLists: SongNames['titles'][]) => ({
      songs: { OP: titleLists.map((titles) => ({ titles, artists: [] })), ED: [] },
    });
    const calendar = { ...buildSource(calendarTitles.map((title) => [title])), isShared };
    return mergeSongs(buildSource(catalogueTitles), calendar).map(({ titles }) => titles);
  }

  it('lists a song once, in Japanese, when the catalogue has only its romanised title', () => {
    expect(listTitles([['Sora'], ['海', 'Umi']], ['空', '海'])).toEqual([['空'], ['海', 'Umi']]);
  });

  it("keeps the catalogue's list when the calendar lacks songs", () => {
    expect(listTitles([['Sora'], ['ＵＭＩ']], ['umi'])).toEqual([['Sora'], ['umi', 'ＵＭＩ']]);
  });

  it("lists the calendar's 主題歌 once when it is the opening, and keeps the catalogue's ending", () => {
    const buildSongs = (title: string): SongNames[] => [{ titles: [title], artists: [] }];
    const catalogue = { songs: { OP: buildSongs('空'), ED: buildSongs('海') } };
    expect(mergeSongs(catalogue, { songs: { OP: [], ED: buildSongs('空') } })).toMatchObject([
      { kind: 'OP', titles: ['空'] },
      { kind: 'ED', titles: ['海'] },
    ]);
  });

  it('leaves out the songs of other titles that share the calendar record', () => {
    expect(listTitles([['海', 'Umi']], ['空', '海'], true)).toEqual([['海', 'Umi']]);
  });
});
