import type { Page } from '@playwright/test';

import { seasonResponseSchema } from '@mitacho/core/catalogue/catalogueApi';

import { expect, expectAccessible, getButton, saveScreenshots, test } from './support';
import { readStoredEntries, seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';
import type { LibrarySeed } from '../fakes/createStoredItems';

const getRows = (page: Page) => page.getByTestId(/^season-title-/);

async function openChart(page: Page, name: string) {
  await page.goto('/search');
  const [response] = await Promise.all([
    page.waitForResponse('**/serveApi/season/**'),
    getButton(page, name).tap(),
  ]);
  return seasonResponseSchema.parse(await response.json()).results;
}

/** Returns next season's least popular sequel, and a library in which its prequel is scored 10. */
async function findSequel(page: Page, linkName = 'Next season') {
  const titles = await openChart(page, linkName);
  const sequel = titles.filter(({ prequelIds }) => prequelIds.length > 0).at(-1);
  const prequelId = sequel?.prequelIds[0];
  if (!sequel || !prequelId) throw new Error('The next season has no sequel');
  const seed: LibrarySeed = {
    entries: [buildEntry(prequelId, { status: 'completed', userScore: 10 })],
    metadata: [buildAnime(prequelId, { titleJa: '星の旅', studios: sequel.studios })],
  };
  return { titles, sequel, seed, chartUrl: page.url() };
}

test('the chart lists a whole season, adds with one tap and opens past seasons', async ({ page }) => {
  const titles = await openChart(page, 'This season');
  expect(titles.length).toBeGreaterThan(50);
  await expect(page.getByRole('radio', { name: `All ${titles.length}` })).toBeChecked();
  const animeId = titles.find(({ mediaType }) => mediaType === 'tv')?.animeId ?? 0;
  await getButton(page.getByTestId(`season-title-${animeId}`), /to Want$/).tap();
  await expect.poll(async () => (await readStoredEntries(page))[animeId]?.status).toBe('want');
  await expectAccessible(page);
  await saveScreenshots(page, 'season');

  await page.getByRole('radio', { name: /^Film/ }).tap();
  await expect(getRows(page)).toHaveCount(titles.filter(({ mediaType }) => mediaType === 'movie').length);

  await getButton(page, 'Choose a season').tap();
  await saveScreenshots(page, 'season-picker');
  await page.getByRole('radiogroup', { name: '2023' }).getByRole('radio', { name: 'Summer' }).tap();
  await getButton(page, 'Later season').tap();
  await expect(page).toHaveURL('/season/2023/fall');
  await expect(page.getByTestId('season-title-52991')).toContainText('Fri, Sep 29, 2023 · Madhouse');
});

test('cover requests are the same for every library and order', async ({ page, browser, baseURL }) => {
  const { titles, sequel, seed, chartUrl } = await findSequel(page);
  const expectedIds = titles.filter(({ imageUrl }) => imageUrl).map(({ animeId }) => animeId);
  for (const library of [{}, seed]) {
    const viewerPage = await browser.newPage({ baseURL });
    await seedLibrary(viewerPage, library);
    const requestedIds = new Set<number>();
    viewerPage.on('request', (request) => {
      const animeId = /serveCoverImage\/(\d+)/.exec(request.url())?.[1];
      if (animeId) requestedIds.add(Number(animeId));
    });
    await viewerPage.goto(chartUrl);
    await viewerPage.getByRole('radio', { name: 'For you' }).click();
    if (library === seed)
      await expect(viewerPage.getByTestId(`season-title-${sequel.animeId}`).locator('img')).toBeVisible();
    await expect.poll(() => [...requestedIds]).toEqual(expectedIds);
    await viewerPage.close();
  }
});

test('a wide Detail keeps the navigation bar, and its pills open their titles', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/anime/52991');
  await expect(getButton(page, 'Trailer')).toBeVisible();
  await expect(getButton(page, 'Crunchyroll')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'detail-links');
  await getButton(page, 'Fall 2023').first().tap();
  await page.getByTestId('season-title-52991').getByRole('button').first().tap();
  await getButton(page, 'Madhouse').tap();
  await expect(page.getByTestId('search-result-1535')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'browse-studio');
  await getButton(page, /^Back$/).tap();
  await expect(page).toHaveURL('/anime/52991');
  await getButton(page, 'Madhouse').tap();
  await page.getByTestId('search-result-1535').getByRole('button').first().tap();
  await getButton(page, 'Suspense').tap();
  await page.getByTestId('search-result-16498').getByRole('button').first().tap();
  await expect(page).toHaveURL('/anime/16498');
  await page.getByRole('tab', { name: 'Library' }).tap();
  await expect(page.getByTestId('tab-library')).toHaveAttribute('aria-selected', 'true');
  // After a deep link, the pages that preceded the tabs remain in the history.
  await expect(page.getByTestId('detail-screen').filter({ visible: true })).toHaveCount(0);
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('a sequel comes first with its reason, and its Detail has one line for the empty sections', async ({
    page,
  }) => {
    const { sequel, seed, chartUrl } = await findSequel(page, '来期');
    await seedLibrary(page, seed);
    await page.goto(chartUrl);
    await page.getByRole('radio', { name: 'おすすめ順' }).tap();
    const row = page.getByTestId(`season-title-${sequel.animeId}`);
    await expect(row).toBeInViewport();
    await expect(row).toContainText('『星の旅』の続編');
    await expect(row).toContainText('9点以上をつけた1作品と共通');
    await saveScreenshots(page, 'season-for-you');
    await row.getByRole('button').first().tap();
    await expect(page.getByText(/エピソード・.*はまだ発表されていません。/)).toBeVisible();
    await expect(page.getByTestId('detail-episodes')).toHaveCount(0);
    await saveScreenshots(page, 'detail-upcoming');
  });
});
