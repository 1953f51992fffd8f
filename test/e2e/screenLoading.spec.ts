import { expect, getButton, saveScreenshots, test } from './support';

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
