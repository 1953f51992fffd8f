import { canOpenURL, openURL } from 'expo-linking';

import { createLinkService } from '@/services/links';
import { createNetworkLog } from '@/services/networkLog';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

const X_URL = 'https://x.com/Anime_Frieren';

beforeEach(() => jest.resetAllMocks());

it.each([
  [
    'the X app when it is installed',
    X_URL,
    () => Promise.resolve(true),
    'twitter://user?screen_name=Anime_Frieren',
  ],
  ['the browser when the X app is missing', X_URL, () => Promise.resolve(false), X_URL],
  ['the browser when the check fails', X_URL, () => Promise.reject(new Error('Scheme not declared')), X_URL],
  [
    'the browser for any other site',
    'https://site.test/x.com/a',
    () => Promise.resolve(true),
    'https://site.test/x.com/a',
  ],
])('opens %s', async (_description, url, checkScheme, expectedUrl) => {
  jest.mocked(canOpenURL).mockImplementation(checkScheme);
  const networkLog = createNetworkLog();
  await createLinkService(networkLog).openLink(url);
  expect(jest.mocked(openURL).mock.calls).toEqual([[expectedUrl]]);
  expect(networkLog.getRecords()).toMatchObject([{ purpose: 'link', url }]);
});

it.each(['javascript:void(0)', 'tel:110', 'file:///document.txt', 'mitacho://settings', '//site.test'])(
  'refuses %s',
  async (url) => {
    await expect(createLinkService(createNetworkLog()).openLink(url)).rejects.toThrow('http or https');
    expect(openURL).not.toHaveBeenCalled();
  },
);
