import { fireEvent, render, screen } from '@testing-library/react-native';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { Provider } from 'react-redux';

import { CoverImage } from '@/components/anime/CoverImage';
import { ServicesContext } from '@/hooks/useServices';
import { loadCover } from '@/services/coverRequests';
import { createNetworkLog } from '@/services/networkLog';
import { createServices } from '@/services/services';
import { createAppStore } from '@/store/createAppStore';

const EXPECTED_HEADERS = { 'User-Agent': 'Mitacho', 'Accept-Language': 'ja' };

function createDeviceServices() {
  const config = {
    functionsUrl: 'https://functions.example',
    firebaseApiKey: 'key',
    firebaseProjectId: 'project',
  };
  return createServices(config, () => Promise.reject(new Error('Firebase must not load')), null);
}

test('an API request has constant headers and no cookies', async () => {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = (config) => {
    requests.push(config);
    return Promise.resolve({
      config,
      status: 200,
      statusText: 'OK',
      headers: {},
      data: { results: [], totalCount: 0 },
    });
  };
  await createDeviceServices().animeApi.searchAnime({ keyword: 'frieren' });
  expect(requests).toMatchObject([{ withCredentials: false, data: '{"keyword":"frieren"}' }]);
  expect(requests[0]?.headers.toJSON()).toEqual({
    ...EXPECTED_HEADERS,
    Accept: 'application/json, text/plain, */*',
    'Content-Type': 'application/octet-stream',
  });
});

test("a cover comes from the app's own function with constant headers, and is recorded", () => {
  const services = createDeviceServices();
  render(
    <ServicesContext value={services}>
      <Provider store={createAppStore(services)}>
        <CoverImage anime={{ animeId: 1, imageUrl: 'https://third-party.example/1.jpg' }} />
      </Provider>
    </ServicesContext>,
  );
  const uri = 'https://functions.example/serveCoverImage/1?size=small';
  expect(screen.UNSAFE_getByType(Image)).toHaveProperty('props.source', { uri, headers: EXPECTED_HEADERS });
  expect(screen.UNSAFE_getByType(Image)).toHaveProperty('props.cachePolicy', 'memory-disk');
  for (const cacheType of ['disk', 'none', 'memory'])
    fireEvent(screen.UNSAFE_getByType(Image), 'load', { cacheType });
  expect(services.networkLog.getRecords()).toMatchObject([{ purpose: 'cover', url: uri }]);
});

test('a cover that the image cache holds in either size is stored without a request', async () => {
  const networkLog = createNetworkLog();
  const bytes = new Uint8Array([1, 2]);
  jest
    .spyOn(Image, 'getCachePathAsync')
    .mockImplementation((url) => Promise.resolve(url.endsWith('large') ? '/cache/1' : null));
  jest.spyOn(File.prototype, 'bytes').mockResolvedValue(bytes);
  const url = 'https://functions.example/serveCoverImage/1';
  expect(await loadCover(networkLog, `${url}?size=small`, `${url}?size=large`)).toBe(bytes);
  expect(networkLog.getRequestCount()).toBe(0);
});

test('clearing the image cache fails when the disk cache stays', async () => {
  const { imageCache } = createDeviceServices();
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await expect(imageCache.clearImages()).rejects.toThrow('clearDiskCache');
  await imageCache.clearImages();
  expect(clearMemoryCache).toHaveBeenCalledTimes(2);
});
