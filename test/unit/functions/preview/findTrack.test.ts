import { findTrack, selectTrack } from '../../../../functions/src/preview/findTrack';
import type { MusicTrack } from '../../../../functions/src/providers/MusicProvider';

function buildTrack(title: string, artist = 'LUNA', trackId = 1): MusicTrack {
  return { trackId, title, artist, previewUrl: 'https://audio.invalid/', storeUrl: 'https://store.invalid/' };
}

function isAccepted(songTitle: string, songArtist: string, track: MusicTrack): boolean {
  return selectTrack({ titles: [songTitle], artists: [songArtist] }, [track]) !== null;
}

it.each([
  ['Good Night', 'ＧＯＯＤ　ＮＩＧＨＴ'],
  ['ホシ', 'ﾎｼ'],
  ["Don't ~stay~", 'Don’t 〜stay〜'],
  ['Ready, Go!', 'Ready Go'],
  ['Star (2019 Version)', 'Star'],
  ['Star', 'Star (feat. SOL)'],
  ['Star', 'Star TV size'],
  ['Star', 'Star【TV-EDIT】'],
  ['undercover', 'undercover'],
  ['星のオルゴール', '星のオルゴール'],
  ['Lost (Without You)', 'Lost (Without You)'],
])('matches the song %s to the track %s', (songTitle, trackTitle) => {
  expect(isAccepted(songTitle, 'LUNA', buildTrack(trackTitle))).toBe(true);
});

it.each([
  'Starlight',
  'Star (Instrumental)',
  'Star -Instrumental- (feat. SOL)',
  'Star (TV size)(off vocal ver.)',
  'Star -Karaoke-',
  'Star(オリジナル・カラオケ)',
  'Star (without LUNA)',
  'Star inst.',
  'Star (オルゴール)',
  'Star (Music Box Version)',
])('rejects the track %s', (trackTitle) => {
  expect(isAccepted('Star', 'LUNA', buildTrack(trackTitle))).toBe(false);
});

it('rejects an instrumental track even when the catalogue lists that version', () => {
  expect(isAccepted('Star (Instrumental)', 'LUNA', buildTrack('Star (Instrumental)'))).toBe(false);
});

it.each([
  ['青木花', '青木 花', true],
  ['Hana Aoki', '青木花', true],
  ['Satou Hana', 'Hana Sato', true],
  ['ミラ(青木花)', '星組(ソル(CV.森健)、ミラ姫(CV:青木花))', true],
  ['LUNA ft. SOL', 'MARS×SOL', true],
  ['LUNA', 'SOL', false],
  ['青木花', '森健', false],
  ['ミラ(CV:青木花)', 'ソル(CV:森健)', false],
  ['LUNA', 'オルゴール工房', false],
])('compares the artists %s and %s: %s', (songArtist, trackArtist, expected) => {
  expect(isAccepted('Star', songArtist, buildTrack('Star', trackArtist))).toBe(expected);
});

it('ranks by artist, then full before short before live, then by id', () => {
  const rankedTracks = [
    buildTrack('Star', 'LUNA', 5),
    buildTrack('Star', 'LUNA', 6),
    buildTrack('Star (TVサイズ)', 'LUNA', 3),
    buildTrack('Star - From THE FIRST TAKE', 'LUNA', 2),
    buildTrack('Star', '森健', 1),
  ];
  const selections = rankedTracks.map((_track, index) =>
    selectTrack({ titles: ['Star'], artists: ['LUNA'] }, rankedTracks.slice(index).reverse()),
  );
  expect(selections).toEqual(rankedTracks);
});

it('leaves character credits and version notes out of the search term', async () => {
  const searchTracks = jest.fn(() => Promise.resolve([]));
  await findTrack(
    { searchTracks },
    { titles: ['星空 (TV size)'], artists: ['星組(ミラ(CV:青木花)、ソル(CV:森健))'] },
  );
  expect(searchTracks.mock.calls).toEqual([['星空 星組']]);
});
