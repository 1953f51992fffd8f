import { foldWidthAndCase, normalizeText, splitKeyword } from '@mitacho/core/search/normalizeText';

describe('normalizeText', () => {
  it.each([
    ['ﾌﾘｰﾚﾝ', 'フリーレン'],
    ['ふりーれん', 'フリーレン'],
    ['ｶﾞﾝﾀﾞﾑ', 'ガンダム'],
    ['カ\u3099ンタ゛ム', 'ガンダム'],
    ['ＳＰＹ×ＦＡＭＩＬＹ', 'spyfamily'],
    ['Pokémon', 'pokemon'],
    ['Sōsō no Frieren', 'sosonofrieren'],
    ['ぼっち・ざ・ろっく！', 'ボッチザロック'],
    ['\ufeff 葬送の\u3000フリーレン\u200b', '葬送ノフリーレン'],
    ['!?', ''],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('keeps voiced and semi-voiced kana distinct', () => {
    expect(['はす', 'ばす', 'ぱす'].map(normalizeText)).toEqual(['ハス', 'バス', 'パス']);
  });
});

it('splitKeyword splits at half-width and full-width spaces and drops punctuation', () => {
  expect(splitKeyword(' 葬送\u3000ﾌﾘｰﾚﾝ ! ')).toEqual(['葬送', 'フリーレン']);
});

it('foldWidthAndCase keeps punctuation', () => {
  expect(foldWidthAndCase(' Ｋ-ON！! ')).toBe('k-on!!');
});
