import { flattenObject } from 'es-toolkit';

import { en } from '@/i18n/en';
import { selectSupportedLanguage } from '@/i18n/getI18n';
import { ja } from '@/i18n/ja';

/** Returns the placeholder names of each non-empty message. Japanese has no `_one` plural form. */
function getPlaceholdersByKey(messages: object) {
  const entries = Object.entries<string>(flattenObject(messages)).filter(
    ([key, text]) => text !== '' && !key.endsWith('_one'),
  );
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/(?<={{)\w+/g))]));
}

it('has every message in both languages, with the same placeholders', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});

it.each([
  [['fr', 'ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['de', null], 'en'],
])('selects the app language for the device languages %j', (languageCodes, expected) => {
  expect(selectSupportedLanguage(languageCodes)).toBe(expected);
});

it.each([
  ['シーズン', /クール|季節/],
  ['視聴完了', /[観見]終[えわ]|完走/],
  ['視聴中止', /視聴中断|中断日|視聴をやめ/],
  ['視聴履歴', /視聴記録/],
  ['観た話数', /視聴話数|進捗/],
  ['再視聴', /[観見][直返][さしすせ]|リピート/],
  ['作品名', /タイトル/],
  ['作品一覧', /作品リスト/],
  ['マンガ', /漫画/],
  ['回目', /周目/],
  ['全期間', /通算/],
  ['放送年', /公開年/],
  ['並べ替え', /並び順/],
  ['ほかの', /(?<!その)他の/],
])('uses the Japanese term %s and none of its synonyms', (_term, synonymPattern) => {
  expect(Object.values<string>(flattenObject(ja)).filter((text) => synonymPattern.test(text))).toEqual([]);
});

it('has no message like 未視聴4話, which can mean four episodes or the fourth', () => {
  const ambiguousPattern = /(未視聴|視聴済み)[はがを：\s]?(\d|{{)/;
  expect(Object.values<string>(flattenObject(ja)).filter((text) => ambiguousPattern.test(text))).toEqual([]);
});
