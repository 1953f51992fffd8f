import { isDateBefore, parsePartialDate } from '@mitacho/core/library/completionDate';
import { parseDateFields } from '@mitacho/core/library/parseDateFields';
import { parseWholeNumber } from '@mitacho/core/library/parseWholeNumber';
import { findTagError, parseTagInput, suggestTags } from '@mitacho/core/library/tagInput';

it.each([
  [' 12 ', 12],
  ['１，１００', 1_100],
  ['007', 7],
  ['1,1', null],
  ['1.5', null],
  ['-3', null],
  ['', null],
])('parseWholeNumber(%j) is %j', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

it.each([
  ['２０１１', '', '', { date: { year: 2011 } }],
  ['2027', '01', ' ', { date: { year: 2027, month: 1 } }],
  ['2024', '2', '29', { date: { year: 2024, month: 2, day: 29 } }],
  ['2023', '2', '29', { error: 'day' }],
  ['2023', '', '5', { error: 'month' }],
  ['23', '', '', { error: 'year' }],
  ['2027', '1', '16', { error: 'future' }],
])('parseDateFields(%j, %j, %j) is %j', (year, month, day, expected) => {
  expect(parseDateFields({ year, month, day }, new Date(2027, 0, 15, 23).getTime())).toEqual(expected);
});

it('requires the day of a watch date', () => {
  expect(parseDateFields({ year: '2023', month: '5', day: '' }, Date.now(), true)).toEqual({
    error: 'incomplete',
  });
});

it.each([
  ['1923', '2023-09-29', true],
  ['2023', '2023-09-29', false],
  ['2023-08', '2023-09-29', true],
  ['2023-09-29', '2023-09-29', false],
  ['2023-01-01', '2023', false],
  ['2022-12-31', '2023', true],
])('isDateBefore(%s, %s) is %j', (date, otherDate, expected) => {
  expect(isDateBefore(parsePartialDate(date), parsePartialDate(otherDate))).toBe(expected);
});

it('splits typed tags at any comma, and reuses the spelling of the library', () => {
  expect(parseTagInput(' ｓｆ、泣ける，, with family ', ['SF'])).toEqual(['SF', '泣ける', 'with family']);
});

it('reads tags that are typed as hashtags', () => {
  expect(parseTagInput('#sf　＃泣ける', ['SF'])).toEqual(['SF', '泣ける']);
  expect(parseTagInput('season #2, C#, #, #1', ['#1'])).toEqual(['season #2', 'C#', '#', '#1']);
});

it('names the limit that added tags exceed', () => {
  const tags = Array.from({ length: 50 }, (_, index) => `tag ${index}`);
  expect(findTagError(tags, ['TAG 1'])).toBeUndefined();
  expect(findTagError(tags, ['new'])).toBe('count');
  expect(findTagError([], ['あ'.repeat(101)])).toBe('length');
});

it.each([
  ['', ['ジャズ', '★']],
  ['じゃ', ['ジャズ']],
  ['★', ['★']],
  ['s', []],
])('suggests the unused tags for %j', (text, expected) => {
  expect(suggestTags(text, ['SF', 'ジャズ', '★'], ['sf'])).toEqual(expected);
});
