import { groupRequests } from '@/features/privacy/utils/groupRequests';
import { createNetworkLog, MAX_RECORD_COUNT_PER_PURPOSE } from '@/services/networkLog';

test('many covers push out older covers, but not a search', () => {
  const { recordRequest, getRecords, getRequestCount } = createNetworkLog();
  recordRequest({ purpose: 'search', method: 'POST', url: 'https://api.example/search', body: '{}' });
  for (let animeId = 1; animeId <= 500; animeId += 1) {
    recordRequest({ purpose: 'cover', method: 'GET', url: `https://api.example/${animeId}` });
  }
  expect(getRequestCount()).toBe(501);
  const urls = getRecords().map(({ url }) => url);
  expect(urls).toHaveLength(MAX_RECORD_COUNT_PER_PURPOSE + 1);
  expect([urls[0], ...urls.slice(-2)]).toEqual(
    ['500', '401', 'search'].map((path) => `https://api.example/${path}`),
  );
});

test('only consecutive requests with the same purpose and host are grouped', () => {
  const { recordRequest, getRecords } = createNetworkLog();
  recordRequest({ purpose: 'cover', method: 'GET', url: 'https://api.example/1' });
  recordRequest({ purpose: 'link', method: 'GET', url: 'https://site.example:8443/' });
  recordRequest({ purpose: 'link', method: 'GET', url: 'twitter://user?screen_name=anime' });
  recordRequest({ purpose: 'link', method: 'GET', url: 'https://[malformed/' });
  recordRequest({ purpose: 'cover', method: 'GET', url: 'https://api.example/2' });
  recordRequest({ purpose: 'cover', method: 'GET', url: 'https://api.example/3' });
  expect(groupRequests(getRecords()).map(({ id, host, records }) => [id, host, records.length])).toEqual([
    [5, 'api.example', 2],
    [4, 'https://[malformed/', 1],
    [3, 'twitter:', 1],
    [2, 'site.example:8443', 1],
    [1, 'api.example', 1],
  ]);
});
