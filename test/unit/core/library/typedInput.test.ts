import { parseDateFields } from '@mitacho/core/library/parseDateFields';
import { parseWholeNumber } from '@mitacho/core/library/parseWholeNumber';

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
