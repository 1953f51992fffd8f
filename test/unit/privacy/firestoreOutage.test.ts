import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

const CHANNEL_URL = 'https://firestore.invalid/channel';

interface WebChannelModule {
  createWebChannelTransport: () => {
    createWebChannel: (url: string, options: object) => { open: () => void };
  };
}

/** Runs the Firestore SDK's transport with every request failing, and returns the hosts that it tries. */
async function findRequestedHosts({ hasImageGlobal }: { hasImageGlobal: boolean }): Promise<string[]> {
  const hosts = new Set<string>();
  const recordUrl = (url: string) => hosts.add(new URL(url).host);
  class FakeImage {
    set src(url: string) {
      recordUrl(url);
    }
  }
  function failRequest(request: Request | string) {
    recordUrl(typeof request === 'string' ? request : request.url);
    return Promise.reject(new TypeError('Network request failed'));
  }
  const exports = {} as WebChannelModule;
  const globals = {
    module: { exports },
    setTimeout,
    clearTimeout,
    AbortController,
    Headers,
    Request,
    fetch: failRequest,
    Image: hasImageGlobal ? FakeImage : undefined,
  };
  const source = readFileSync(require.resolve('@firebase/webchannel-wrapper/webchannel-blob'), 'utf8');
  runInNewContext(`var self = globalThis; ${source}`, globals);
  exports.createWebChannelTransport().createWebChannel(CHANNEL_URL, { useFetchStreams: true }).open();
  await jest.advanceTimersByTimeAsync(120_000);
  return [...hosts];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('contacts no other host during an outage on a phone, which has no global Image', async () => {
  expect(await findRequestedHosts({ hasImageGlobal: false })).toEqual(['firestore.invalid']);
});

it('tries an image from Google in a browser, where the content security policy has to block it', async () => {
  expect(await findRequestedHosts({ hasImageGlobal: true })).toEqual(['firestore.invalid', 'www.google.com']);
});
