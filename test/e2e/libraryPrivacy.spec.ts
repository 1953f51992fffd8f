import type { Page, Request } from '@playwright/test';
import { range } from 'es-toolkit';

import { TITLE_PAGE_COUNT } from '@mitacho/core/catalogue/titlePage';
import { DAY_MS } from '@mitacho/core/duration';
import { scheduleResponseSchema } from '@mitacho/core/schedule/schedule';

import { expect, getButton, saveScreenshots, selectTab, stack, test } from './support';
import { readNetworkActivity } from './support/readNetworkActivity';
import { readStoredKeys, seedLibrary } from './support/seedLibrary';
import { buildCatalogueTitle } from '../fakes/backendBuilders';
import { buildEntry } from '../fakes/builders';
import { startTitleListServer, type TitleListServer } from '../fakes/startTitleListServer';

/** The last gap exceeds the retention of the change files. screens/libraryPrivacy.test.tsx covers each day. */
const VISIT_DAYS = [1, 40];
/** Longer than the delays after which the app starts its background requests. */
const IDLE_DURATION_MS = 1_000;
const FINISHED_ANIME_IDS = [1, 457];
const coverSources = { small: '', large: '' };

async function installApp(page: Page, server: TitleListServer, animeIds: number[]) {
  const requestLines: string[] = [];
  const pendingRequests = new Set<Request>();
  let lastRequestAtMs = 0;
  // Routing also disables the HTTP cache, so only the app's own storage can prevent a request.
  await page.route('**/serveApi/catalogue*/**', async (route) =>
    route.fulfill({
      response: await route.fetch({ url: route.request().url().replace(stack.apiUrl, server.url) }),
    }),
  );
  page.on('request', (request) => {
    if (!request.url().startsWith(stack.functionsUrl)) return;
    requestLines.push(`${request.method()} ${request.url()} ${request.postData()}`);
    pendingRequests.add(request);
  });
  function finishRequest(request: Request) {
    if (pendingRequests.delete(request)) lastRequestAtMs = Date.now();
  }
  page.on('requestfinished', finishRequest).on('requestfailed', finishRequest);
  const completedAt = new Date().toISOString();
  const entries = animeIds.map((animeId) =>
    buildEntry(
      animeId,
      FINISHED_ANIME_IDS.includes(animeId)
        ? { status: 'completed', completedAt, userScore: 9 }
        : { status: 'watching' },
    ),
  );
  await seedLibrary(page, { entries });

  /** Covers load a few at a time, so a slow response delays the next request. */
  async function waitUntilIdle() {
    lastRequestAtMs = Date.now();
    await expect
      .poll(() => (pendingRequests.size > 0 ? 0 : Date.now() - lastRequestAtMs), {
        intervals: [100],
        timeout: 60_000,
      })
      .toBeGreaterThan(IDLE_DURATION_MS);
  }

  /** Resolves with the distinct requests of the visit. */
  return async function visitScreens(nowMs: number, expectsFullList: boolean) {
    await page.clock.setSystemTime(nowMs);
    await Promise.all([page.waitForResponse('**/catalogue/manifest'), page.goto('/')]);
    await selectTab(page, 'library-segment-completed');
    for (const animeId of animeIds)
      await expect(page.getByTestId(`library-row-${animeId}`).locator('img[src^="blob:"]')).toBeAttached({
        timeout: 60_000,
      });
    if (expectsFullList)
      await expect
        .poll(() => requestLines.filter((line) => /catalogue\/\d/.test(line)), { timeout: 60_000 })
        .toHaveLength(TITLE_PAGE_COUNT);
    await waitUntilIdle();
    await page.getByTestId('tab-stats').tap();
    await expect(page.getByTestId('stats-all-time-count')).toBeVisible();
    await page.getByTestId('tab-schedule').tap();
    await expect(page.getByTestId('schedule-slot').first()).toBeAttached();
    await waitUntilIdle();
    await page.goto('/history');
    await expect(page.getByRole('heading').first()).toBeVisible();
    await waitUntilIdle();
    await page.goto('about:blank');
    return [...new Set(requestLines.splice(0))].sort();
  };
}

test('two installs with different libraries send identical requests over 40 days', async ({
  page,
  openIsolatedPage,
}) => {
  test.slow();
  const { anime = [] } = scheduleResponseSchema.parse(await (await fetch(`${stack.apiUrl}/schedule`)).json());
  const airingIds = anime.map(({ animeId }) => animeId);
  const buildCatalogue = (episodesTotal: number) =>
    [...FINISHED_ANIME_IDS, ...airingIds].map((animeId) =>
      buildCatalogueTitle({ animeId, episodesTotal, coverSources }),
    );
  const server = await startTitleListServer(buildCatalogue(100), [stack.appUrl]);
  const startMs = Date.now();
  try {
    const installs = [
      await installApp(page, server, [1]),
      await installApp(await openIsolatedPage(), server, [457, ...airingIds.slice(0, 5)]),
    ];
    function visitOnDay(dayIndex: number) {
      const nowMs = startMs + dayIndex * DAY_MS;
      server.publishTitles(buildCatalogue(100 + dayIndex), nowMs);
      return Promise.all(installs.map((visitScreens) => visitScreens(nowMs, dayIndex !== 1)));
    }

    await test.step('store the covers', () => visitOnDay(0));
    for (const dayIndex of VISIT_DAYS) {
      const [firstRequests = [], secondRequests] = await visitOnDay(dayIndex);
      expect(secondRequests, `Day ${dayIndex}`).toEqual(firstRequests);
      expect(firstRequests.filter((line) => line.includes('/catalogue'))).toHaveLength(
        dayIndex === 40 ? 1 + TITLE_PAGE_COUNT : 2,
      );
    }
  } finally {
    await server.close();
  }
});

test('a stored cover is displayed without the server, and counts as stored data', async ({
  page,
  consoleErrors,
}) => {
  const cover = page.getByTestId('library-row-1').locator('img');
  const expectCover = () =>
    expect
      .poll(() => cover.evaluate((image: HTMLImageElement) => image.naturalWidth), { timeout: 40_000 })
      .toBeGreaterThan(0);
  await seedLibrary(page, { entries: [buildEntry(1, { status: 'watching' })] });
  await page.goto('/');
  await expectCover();

  consoleErrors.allowFailedRequests();
  await page.route(`${stack.functionsUrl}/**`, (route) => route.abort());
  await page.reload();
  await expectCover();
  await page.goto('/settings/privacy');
  await expect(page.getByTestId('stored-covers')).toContainText(/1 title.*\d kB/);
});

test('an interrupted list download resumes after a relaunch, although every title has been found', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allowFailedRequests();
  const interruptedPageIndex = 3;
  const loadedPageIndexes: number[] = [];
  let isInterrupted = true;
  await page.route(/catalogue\/\d+\/\d+$/, (route) => {
    const pageIndex = Number(route.request().url().split('/').pop());
    if (isInterrupted && pageIndex === interruptedPageIndex) return route.abort();
    loadedPageIndexes.push(pageIndex);
    return route.continue();
  });
  await seedLibrary(page, { entries: [buildEntry(1, { status: 'watching' })] });
  await page.goto('/');
  await expect(page.getByTestId('library-row-1')).toContainText('カウボーイビバップ');
  await expect.poll(() => loadedPageIndexes).toEqual(range(interruptedPageIndex));
  await expect
    .poll(async () => (await readStoredKeys(page)).filter((key) => key.startsWith('titleList:complete')))
    .toHaveLength(interruptedPageIndex);
  await page.goto('about:blank');

  isInterrupted = false;
  await page.goto('/');
  await expect.poll(() => loadedPageIndexes, { timeout: 60_000 }).toEqual(range(TITLE_PAGE_COUNT));
});

test('adding a displayed title sends nothing, and the log has only the covers that were sent', async ({
  page,
  context,
}) => {
  // Without routing, the HTTP cache is on. Only the DevTools protocol tells its hits from requests.
  const session = await context.newCDPSession(page);
  await session.send('Network.enable');
  const cachedRequestIds = new Set<string>();
  const sentUrls: string[] = [];
  session.on('Network.requestServedFromCache', ({ requestId }) => cachedRequestIds.add(requestId));
  session.on('Network.responseReceived', ({ requestId, response: { url, fromDiskCache } }) => {
    if (url.startsWith(stack.coverUrl) && !fromDiskCache && !cachedRequestIds.has(requestId))
      sentUrls.push(url);
  });
  const listTitleRequests = () => sentUrls.filter((url) => url.includes('/52991?'));

  await page.goto('/browse/studio/11');
  await expect.poll(listTitleRequests).toContain(`${stack.coverUrl}/52991?size=small`);
  const row = page.getByTestId('search-result-52991');
  const { height } = (await row.boundingBox()) ?? {};
  await page.getByTestId('quick-add-52991').tap();
  const requestsBeforeAddition = listTitleRequests();
  await page.getByRole('radio', { name: 'Watching' }).tap();
  await expect(row).toContainText('Watching');
  expect(await row.boundingBox()).toMatchObject({ height });
  await saveScreenshots(page, 'search-status');
  await getButton(page, /^Back$/).tap();
  await expect(page.getByTestId('library-row-52991').locator('img[src^="blob:"]')).toBeAttached();
  expect(listTitleRequests()).toEqual(requestsBeforeAddition);

  await getButton(page, 'Settings').tap();
  await getButton(page, 'Privacy').tap();
  const loggedUrls = (await readNetworkActivity(page)).filter((url) => url.startsWith(stack.coverUrl));
  expect(loggedUrls.sort()).toEqual(sentUrls.sort());
});
