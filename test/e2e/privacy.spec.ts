import type { BrowserContext } from '@playwright/test';

import { expect, stack, test } from './support';
import { exerciseAllScreens } from './support/exerciseAllScreens';
import { readNetworkActivity } from './support/readNetworkActivity';
import {
  findRequestViolations,
  isAppFileRequest,
  type RecordedRequest,
  recordRequests,
} from './support/requestAllowList';

/** Answers for every outside host, so that an opened link or a leak never leaves this machine. */
async function recordOfflineRequests(context: BrowserContext) {
  await context.route(
    ({ hostname }) => !['localhost', '127.0.0.1'].includes(hostname),
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  return recordRequests(context);
}

/** Which covers load depends on the timing of the lists, so their ids are masked. */
function listDistinctRequests(requests: RecordedRequest[]): string[] {
  const lines = requests
    .filter((request) => !isAppFileRequest(request))
    .map(
      ({ method, url, body }) =>
        `${method} ${url.replace(/serveCoverImage\/\d+/, 'serveCoverImage/ID')} ${body}`,
    );
  return [...new Set(lines)].sort();
}

/** The browser sends its own language, and omits some headers from the record of a cancelled request. */
function listDistinctHeaders(requests: RecordedRequest[]): string[] {
  const lines = requests
    .filter(({ url }) => url.startsWith(stack.functionsUrl))
    .flatMap(({ headers }) => Object.entries(headers))
    .filter(([name, value]) => name !== 'accept-language' && value !== '')
    .map((header) => header.join(': '));
  return [...new Set(lines)].sort();
}

test('every request in local mode is on the allow-list, is listed in the app, and is the same for two installs', async ({
  page,
  context,
  openIsolatedPage,
}) => {
  test.slow();
  const getRequests = await recordOfflineRequests(context);
  const socketUrls: string[] = [];
  page.on('websocket', (socket) => socketUrls.push(socket.url()));
  const tappedUrls = await exerciseAllScreens(page);
  const requests = await getRequests();

  await test.step('allow-list', async () => {
    expect(findRequestViolations(requests, tappedUrls)).toEqual([]);
    expect(socketUrls).toEqual([]);
    expect(await context.cookies()).toEqual([]);
    // Firebase creates a database when it is initialized.
    expect(await page.evaluate(() => indexedDB.databases())).toEqual([
      { name: 'mitacho', version: 1 },
      { name: 'mitacho-covers', version: 1 },
    ]);
    const endpoints = requests.flatMap(
      ({ url }) => /\/(?:serveApi\/([\w-]+)|(serveCoverImage))/.exec(url)?.slice(1).join('') ?? [],
    );
    expect([...new Set(endpoints)].sort()).toEqual([
      'catalogue',
      'detail',
      'popular-anime',
      'preview',
      'schedule',
      'search',
      'search-facets',
      'serveCoverImage',
    ]);
  });

  await test.step('Network activity', async () => {
    const shownRequests = await readNetworkActivity(page);
    const sentRequests = requests
      .filter((request) => !isAppFileRequest(request))
      .map(({ url, body }) => url + (body ?? ''));
    const isCover = (text: string) => text.startsWith(stack.coverUrl);
    expect(new Set(shownRequests.filter((text) => !isCover(text)))).toEqual(
      new Set(sentRequests.filter((text) => !isCover(text))),
    );
    expect(shownRequests).toEqual(expect.arrayContaining(sentRequests.filter(isCover).slice(-5)));
  });

  await test.step('a second install in another region and time zone', async () => {
    const secondPage = await openIsolatedPage({ locale: 'en-GB', timezoneId: 'Europe/London' });
    const getSecondRequests = await recordOfflineRequests(secondPage.context());
    await exerciseAllScreens(secondPage);
    const secondRequests = await getSecondRequests();
    expect(listDistinctRequests(secondRequests)).toEqual(listDistinctRequests(requests));
    expect(listDistinctHeaders(secondRequests)).toEqual(listDistinctHeaders(requests));
  });
});

test('the allow-list reports each injected violation', async ({ page, context, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  await page.goto('/settings/privacy');
  await expect(page.getByText('Nothing has been sent since launch')).toBeVisible();
  const getRequests = recordRequests(context);
  const sendRequest = (url: string, init: object = {}) =>
    page.evaluate(
      ([url, init]) => fetch(url, { mode: 'no-cors', cache: 'no-store', ...init }).then(String, String),
      [url, init] as const,
    );

  await sendRequest(`${stack.appUrl}/collect`);
  await sendRequest(`${stack.apiUrl}/search-facets?timeZone=Tokyo`);
  await sendRequest(`${stack.apiUrl}/search`, {
    method: 'POST',
    mode: 'cors',
    headers: { 'Content-Type': 'application/json' },
    body: '{"keyword":"a","status":"watching"}',
  });
  await sendRequest(`${stack.apiUrl}/search-facets`, { headers: { 'Content-Language': 'ja' } });
  await sendRequest(`${stack.apiUrl}/search-facets`, { referrerPolicy: 'origin' });
  await context.addCookies([{ name: 'installation', value: '1', url: stack.apiUrl }]);
  await sendRequest(`${stack.coverUrl}/1?size=small`, { credentials: 'include' });

  const injectedRequests = (await getRequests()).filter((request) => !isAppFileRequest(request));
  expect(findRequestViolations(injectedRequests).map((line) => line.split(' is not allowed')[0])).toEqual([
    'destination',
    'endpoint',
    'body field status',
    'header content-language=ja',
    `header referer=${stack.appUrl}/`,
    'header cookie=installation=1',
  ]);
});

test('the Content-Security-Policy blocks a request, an image and a script for any other host', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allowMessages(/Content Security Policy/);
  await page.goto('/');
  await expect(page.getByTestId('library-first-run')).toBeVisible();
  const blockedDirectives = await page.evaluateHandle((url) => {
    const directives: string[] = [];
    document.addEventListener('securitypolicyviolation', (event) =>
      directives.push(event.effectiveDirective),
    );
    fetch(url).catch(String);
    new Image().src = url;
    document.head.append(Object.assign(document.createElement('script'), { src: url }));
    return directives;
  }, stack.fakeProvidersUrl);
  await expect
    .poll(async () => (await blockedDirectives.jsonValue()).sort())
    .toEqual(['connect-src', 'img-src', 'script-src-elem']);
});
