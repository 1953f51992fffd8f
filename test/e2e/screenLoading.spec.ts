import { expect, getButton, saveScreenshots, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildEntry } from '../fakes/builders';

const SCREENS_CHUNK_PATTERN = /\/screens-\w+\.js$/;

test('screens that were never opened open offline after the preload', async ({
  page,
  context,
  consoleErrors,
}) => {
  consoleErrors.allowFailedRequests();
  const chunkResponse = page.waitForResponse(SCREENS_CHUNK_PATTERN, { timeout: 30_000 });
  await page.goto('/');
  await (await chunkResponse).finished();
  await context.setOffline(true);

  await page.getByTestId('tab-search').tap();
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await page.getByTestId('tab-library').tap();
  await getButton(page, 'Settings').tap();
  await expect(getButton(page, 'Export for MyAnimeList')).toBeVisible();
});

test('a screen whose download failed loads on retry', async ({ page, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  await page.route(SCREENS_CHUNK_PATTERN, (route) => route.abort());
  await page.goto('/settings');
  await expect(page.getByText('This screen could not be loaded')).toBeVisible();
  await saveScreenshots(page, 'screen-load-failed');

  await page.unroute(SCREENS_CHUNK_PATTERN);
  await getButton(page, 'Try again').tap();
  await expect(getButton(page, 'Export for MyAnimeList')).toBeVisible();
});

test('the app evaluates no string under the production script policy', async ({ page }) => {
  await seedLibrary(page, { entries: [1, 457, 52991].map((animeId) => buildEntry(animeId)) });
  const blockedUris: string[] = [];
  await page.exposeFunction('reportBlockedUri', (uri: string) => blockedUris.push(uri));
  await page.addInitScript(`
    addEventListener('securitypolicyviolation', (event) => reportBlockedUri(event.blockedURI));
    // The first change precedes the page's deferred scripts.
    document.addEventListener('readystatechange', () => {
      const policy = { httpEquiv: 'Content-Security-Policy', content: "script-src 'self'" };
      document.head.append(Object.assign(document.createElement('meta'), policy));
    }, { once: true });
  `);
  await page.goto('/anime/52991');
  await expect(page.getByTestId('detail-cast')).toContainText('種﨑敦美');
  expect(blockedUris).toEqual([]);
});
