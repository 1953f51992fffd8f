import type { Page } from '@playwright/test';

import { expect, expectAccessible, saveScreenshots, selectTab, test } from './support';

const FRIEREN_ID = 52991;
const SEARCH_URL = '**/serveApi/search';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

const getInput = (page: Page) => page.getByTestId('search-input');
const getRows = (page: Page) => page.getByTestId(/^search-result-/);
const getFrierenRow = (page: Page) => page.getByTestId(`search-result-${FRIEREN_ID}`);

/** Opens Search, and returns the list that collects the body of each search request. */
async function openSearch(page: Page): Promise<unknown[]> {
  const requestBodies: unknown[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/search'))
      requestBodies.push(request.postDataJSON());
  });
  await page.goto('/search');
  await expect(page.getByTestId('search-popular-allTime')).toBeVisible();
  return requestBodies;
}

/** Scrolls through the virtualized list, and returns the text of every row. */
async function readAllRows(page: Page): Promise<string[]> {
  await expect(getRows(page).first()).toBeVisible();
  return page.getByTestId('search-list').evaluate(async (list) => {
    const textsById = new Map<string | undefined, string>();
    for (let previousTop = -1; list.scrollTop !== previousTop; list.scrollTop += 400) {
      previousTop = list.scrollTop;
      await new Promise((resolve) => setTimeout(() => requestIdleCallback(resolve), 150));
      for (const row of list.querySelectorAll<HTMLElement>('[data-testid^="search-result-"]'))
        textsById.set(row.dataset.testid, row.innerText);
    }
    return [...textsById.values()];
  });
}

async function checkScreen(page: Page, name: string) {
  await expectAccessible(page);
  await saveScreenshots(page, `search-${name}`);
}

test('Acceptance 1: Add as completed from search', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('tab-search').tap();
  await getInput(page).fill('フリーレン');
  await getFrierenRow(page).getByTestId(`quick-add-${FRIEREN_ID}`).tap();
  await page.getByRole('radio', { name: 'Completed' }).tap();
  await expect(getFrierenRow(page)).toContainText('Completed');
  await checkScreen(page, 'added');

  await page.getByTestId('tab-library').tap();
  await selectTab(page, 'library-segment-completed');
  await expect(page.getByTestId('library-entry-count')).toHaveText(/^1\b/);
  await page.getByTestId('tab-stats').tap();
  await expect(page.getByTestId('stats-all-time-count')).toHaveText('1');
  await expect(page.getByTestId('stats-season-count')).toHaveText('1');
});

test('Acceptance 4: Search result cap', async ({ page }) => {
  await openSearch(page);
  await getInput(page).fill('の');
  await expect(page.getByTestId('search-count')).toHaveText(/^50 of \d,\d{3}$/);
  await expect(page.getByText('Add a filter to narrow it down')).toBeVisible();
  await checkScreen(page, 'results');
  expect(await readAllRows(page)).toHaveLength(50);
});

test('Acceptance 5: Katakana and kana forms', async ({ page }) => {
  await openSearch(page);
  for (const keyword of ['フリーレン', 'ﾌﾘｰﾚﾝ', 'ふりーれん', 'そうそうのふりーれん']) {
    await getInput(page).fill(keyword);
    await expect(getFrierenRow(page)).toContainText('葬送のフリーレン');
    await page.getByRole('button', { name: 'Clear', exact: true }).tap();
    await expect(getRows(page)).toHaveCount(0);
  }
});

test('Acceptance 6: Filter by season and genre', async ({ page }) => {
  await openSearch(page);
  await page.getByTestId('search-filter-season').tap();
  await page.getByRole('radio', { name: 'Fall' }).tap();
  await page.getByRole('radio', { name: '2023' }).tap();
  await checkScreen(page, 'season');
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByTestId('search-filter-genre').tap();
  await page.getByRole('checkbox', { name: 'Fantasy', exact: true }).tap();
  await checkScreen(page, 'genre');
  await page.getByRole('button', { name: 'Done' }).tap();

  await expect(getFrierenRow(page)).toBeVisible();
  await checkScreen(page, 'filtered');
  const rowTexts = await readAllRows(page);
  expect(rowTexts.length).toBeGreaterThan(2);
  for (const rowText of rowTexts) expect(rowText).toMatch(/Fall 2023.*Fantasy/s);
});

test('filters by a studio, with and without a keyword, by keyboard', async ({ page }) => {
  await openSearch(page);
  await page.getByTestId('search-filter-studio').press('Enter');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await checkScreen(page, 'studio');
  await page.getByLabel('Find a studio').pressSequentially('madh');
  await page.getByRole('radio', { name: 'Madhouse' }).press('Space');
  await expect(page.getByRole('button', { name: 'Studio: Madhouse' })).toBeVisible();
  expect((await readAllRows(page)).join()).toContain('葬送のフリーレン');

  await getInput(page).fill('naruto');
  await expect(page.getByText('No matches', { exact: true })).toBeVisible();
  await checkScreen(page, 'no-matches');
  await page.getByText('Clear filters').tap();
  await expect(page.getByTestId('search-result-20')).toBeVisible();
});

test('keeps recent searches across a restart until they are cleared', async ({ page }) => {
  await openSearch(page);
  await getInput(page).fill('frieren');
  await getFrierenRow(page).getByText('葬送のフリーレン').tap();
  await expect(page).toHaveURL(`/anime/${FRIEREN_ID}`);
  await page.goBack();
  await expect(getFrierenRow(page)).toBeVisible();

  await openSearch(page);
  await checkScreen(page, 'suggestions');
  await page.getByTestId('search-recent').getByRole('button', { name: 'frieren' }).tap();
  await expect(getFrierenRow(page)).toBeVisible();
  await getInput(page).fill('');
  await page.getByRole('button', { name: 'Clear recent searches' }).tap();
  await expect(page.getByTestId('search-recent')).toBeHidden();
});

test('leaves an IME composition open while its results arrive', async ({ page }) => {
  const requestBodies = await openSearch(page);
  const session = await page.context().newCDPSession(page);
  await getInput(page).focus();
  await session.send('Input.imeSetComposition', { text: 'そうそう', selectionStart: 4, selectionEnd: 4 });
  await expect(getFrierenRow(page)).toBeVisible();
  // The converted text replaces an open composition, and would be appended to a closed one.
  await session.send('Input.insertText', { text: '葬送' });
  await expect(getInput(page)).toHaveValue('葬送');
  await expect.poll(() => requestBodies).toEqual([{ keyword: 'そうそう' }, { keyword: '葬送' }]);
});

test('retries a rate-limited search three times, then offers a retry', async ({ page, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  const requestBodies = await openSearch(page);
  let releaseRetries = () => {};
  const retriesReleased = new Promise<void>((resolve) => (releaseRetries = resolve));
  await page.route(SEARCH_URL, async (route) => {
    if (requestBodies.length > 1) await retriesReleased;
    await route.fulfill({ status: 429, headers: CORS_HEADERS });
  });
  await getInput(page).fill('frieren');
  await expect(page.getByText('Busy, retrying…')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreen(page, 'busy');
  releaseRetries();

  await expect(page.getByText('Search failed')).toBeVisible({ timeout: 30_000 });
  expect(requestBodies).toHaveLength(4);
  await checkScreen(page, 'error');
  await page.unroute(SEARCH_URL);
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(getFrierenRow(page)).toBeVisible();
});

test('the page of a studio or genre narrows and sorts its titles', async ({ page }) => {
  await page.goto('/browse/studio/21');
  await expect(page.getByRole('heading', { name: 'Studio Ghibli' })).toBeVisible();
  await page.getByTestId('search-filter-format').tap();
  await checkScreen(page, 'format');
  await page.getByRole('radio', { name: /Movie|Film/ }).tap();
  await page.getByTestId('search-filter-sort').tap();
  await page.getByRole('radio', { name: 'Newest' }).tap();
  await expect(page.getByRole('button', { name: 'Sort: Newest' })).toBeVisible();
  const years = (await readAllRows(page)).map((text) => Number(/\d{4}/.exec(text)?.[0]));
  expect(years.length).toBeGreaterThan(2);
  expect(years).toEqual([...years].sort((left, right) => right - left));
  await checkScreen(page, 'sorted');

  await page.goto('/browse/genre/62');
  await expect(getRows(page).first()).toContainText('Isekai');
});

test('sends nothing offline, and searches on reconnection', async ({ page, context, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  const requestBodies = await openSearch(page);
  await context.setOffline(true);
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await getInput(page).fill('frieren');
  await getInput(page).press('Enter');
  await checkScreen(page, 'offline');
  expect(requestBodies).toEqual([]);
  await context.setOffline(false);
  await expect(getFrierenRow(page)).toBeVisible();
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('finds a studio by its nickname', async ({ page }) => {
    await openSearch(page);
    await page.getByTestId('search-filter-studio').tap();
    await page.getByLabel('制作会社を検索').fill('京アニ');
    await expect(page.getByRole('radio')).toHaveText([/京都アニメーション/]);
    await checkScreen(page, 'ja-studio');
  });

  test('names seasons and genres in Japanese', async ({ page }) => {
    await openSearch(page);
    await expect(page.getByRole('heading', { name: '今期の人気作' })).toBeVisible();
    await checkScreen(page, 'ja-suggestions');
    await page.getByTestId('search-filter-season').tap();
    await page.getByRole('radio', { name: '秋' }).tap();
    await page.getByRole('radio', { name: '2023' }).tap();
    await checkScreen(page, 'ja-season');
    await page.getByRole('button', { name: '完了' }).tap();
    await page.getByTestId('search-filter-genre').tap();
    await page.getByRole('checkbox', { name: 'ファンタジー', exact: true }).tap();
    await page.getByRole('checkbox', { name: 'ドラマ' }).tap();
    await checkScreen(page, 'ja-genre');
    await page.getByRole('button', { name: '完了' }).tap();
    await expect(getFrierenRow(page)).toContainText(/2023年秋.*ドラマ.*ファンタジー/);
    await checkScreen(page, 'ja-filtered');
  });
});
