import fc from 'fast-check';

import { parseThemeString } from '../../../../functions/src/providers/jikan/parseThemeString';

it.each([
  ['2: "Sora (空)" by Hana Aoki (青木花) (eps 17-28)', ['空', 'Sora'], ['青木花', 'Hana Aoki']],
  ['S1: "glow" by luna (eps Special Broadcast: 1-4)', ['glow'], ['luna']],
  ['#02: "Run" by A=B', ['Run'], ['A=B']],
  [
    '"ソラ" by LUNA feat. sol, Mira. (ミラ。) (eps 12-)',
    ['ソラ'],
    ['LUNA feat. sol, ミラ。', 'LUNA feat. sol, Mira.'],
  ],
  ['"Run" by Ken & Hana (ケン&花)', ['Run'], ['ケン&花', 'Ken & Hana']],
  ['5: "Sora (空)" by Mira (Hana Aoki)', ['空', 'Sora'], ['Mira (Hana Aoki)']],
  ['1: "Sora e (宇宙(そら)へ)" by Hana Aoki  (eps 1)', ['宇宙(そら)へ', 'Sora e'], ['Hana Aoki']],
  ['2: "Blue Day (ブルー・デイ）" by LUNA (eps 9)', ['ブルー・デイ', 'Blue Day'], ['LUNA']],
  ['10: "Odori (2019 Version)" by LUNA (eps (ep 1191-?))', ['Odori (2019 Version)'], ['LUNA']],
  ['1: "Day by Day" by LUNA (eps 1-26)', ['Day by Day'], ['LUNA']],
  ['2: "Dear" by luna; performed by Sol (eps 2-12)', ['Dear'], ['luna; performed by Sol']],
  ['"Run" By LUNA', ['Run'], ['LUNA']],
  ['"Run Away" Hana Aoki', ['Run Away'], ['Hana Aoki']],
  ['4: Sora no uta (eps 53-65)', ['Sora no uta'], []],
  ['“Sora (空)” by Hoshi (星)', ['空', 'Sora'], ['星', 'Hoshi']],
  ["4: ''It's true'' by LUNA (episodes 38-49)", ["It's true"], ['LUNA']],
  ['2: "Sora" (空) " by LUNA (eps 25-44)', ['空', 'Sora'], ['LUNA']],
  ['1: "Sora (空; The Sky)" by LUNA (eps eps 1-6)', ['空', 'Sora'], ['LUNA']],
  ['\ufeff"Run\u200b" by LUNA', ['Run'], ['LUNA']],
])('parses %s', (themeString, titles, artists) => {
  expect(parseThemeString(themeString)).toEqual({ titles, artists });
});

it.each(['', ' \u200b', '"None"', '1: cont. (Hana Aoki) (ep 1)', 'Aoki), Sol (Ken Mori) (ep 13)'])(
  'finds no song in %j',
  (themeString) => expect(parseThemeString(themeString)).toBeNull(),
);

it('never gives a blank name, whatever the punctuation', () => {
  const fragments = fc.constantFrom('"', '(', ')', ' by ', '1:', ' ', '空', 'a', ';', ', ', '(eps 1)');
  fc.assert(
    fc.property(fc.array(fragments), (parts) => {
      const song = parseThemeString(parts.join(''));
      return !song || [...song.titles, ...song.artists].every((name) => name.trim());
    }),
  );
});
