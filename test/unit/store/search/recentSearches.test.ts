import {
  MAX_RECENT_SEARCH_COUNT,
  recentSearchesReducer,
  searchRecorded,
} from '@/store/search/recentSearchesSlice';

const recordSearches = (keywords: string[]) =>
  keywords.map((keyword) => searchRecorded(keyword)).reduce(recentSearchesReducer, { keywords: [] }).keywords;

it('moves a repeated search to the front, whatever its width and case', () => {
  expect(recordSearches(['K-On!', 'K-On!!', ' ｋ-ｏｎ！ '])).toEqual(['ｋ-ｏｎ！', 'K-On!!']);
});

it('ignores a blank or too long keyword', () => {
  expect(recordSearches([' \u3000', 'a'.repeat(201)])).toEqual([]);
});

it('keeps only the newest searches', () => {
  expect(recordSearches([...'abcdefghij'])).toEqual([...'jihgfedcba'].slice(0, MAX_RECENT_SEARCH_COUNT));
});
