import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { LibraryEntry, LibraryStatus } from '@mitacho/core/library/libraryEntry';

import {
  chooseLibraryAction,
  expect,
  getButton,
  expectAccessible,
  saveScreenshots,
  swipeElement,
  test,
} from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';

const DRAMA = { id: 8, name: 'Drama' };
const TITLED_ANIME = [
  buildAnime(1, { titleJa: '葬送のフリーレン', titleRomaji: 'Sousou no Frieren', genres: [DRAMA] }),
  buildAnime(2, { titleJa: 'ゆるキャン△', titleRomaji: 'Yuru Camp△', year: 2018 }),
  buildAnime(3, { titleJa: 'アオのハコ', titleRomaji: 'Ao no Hako', genres: [DRAMA] }),
];

async function openLibrary(page: Page, entries: LibraryEntry[], activeStatus: LibraryStatus = 'want') {
  const metadata = entries.map(({ animeId }) => TITLED_ANIME[animeId - 1] ?? buildAnime(animeId));
  await seedLibrary(page, { entries, metadata, preferences: { libraryView: { activeStatus } } });
  await page.goto('/');
  await expect(getEntryCount(page)).toBeVisible();
}

const getEntryCount = (page: Page) => page.getByTestId('library-entry-count');
const getSegment = (page: Page, status: LibraryStatus) => page.getByTestId(`library-segment-${status}`);
const getRows = (page: Page, status: LibraryStatus) =>
  page.getByTestId(`library-list-${status}`).getByTestId(/^library-row-/);
const buildWatchingEntries = (entryCount: number) =>
  range(1, entryCount + 1).map((animeId) => buildEntry(animeId, { status: 'watching' }));

async function scrollToRow(page: Page, animeId: number) {
  await expect(async () => {
    await swipeElement(page.getByTestId('library-pager'), 'up');
    await expect(page.getByTestId(`library-row-${animeId}`)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('Acceptance 2: Swipe between segments', async ({ page }) => {
  await openLibrary(page, [...buildWatchingEntries(2), buildEntry(3)]);
  await expect(getEntryCount(page)).toHaveText('1 title');

  await swipeElement(page.getByTestId('library-row-3'), 'left');

  await expect(getEntryCount(page)).toHaveText('2 titles');
  await expect(getSegment(page, 'watching')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('library-row-1')).toBeInViewport({ ratio: 1 });
  const segmentBox = await getSegment(page, 'watching').boundingBox();
  await expect
    .poll(async () => (await page.getByTestId('library-pager-indicator').boundingBox())?.x)
    .toBeCloseTo(segmentBox?.x ?? NaN, 0);
});

test('Acceptance 3: Pinned count', async ({ page }) => {
  await openLibrary(page, buildWatchingEntries(40), 'watching');
  await scrollToRow(page, 40);
  await expect(getEntryCount(page)).toBeInViewport({ ratio: 1 });
  await expect(getEntryCount(page)).toHaveText('40 titles');
});

test('a segment keeps its scroll position, and the last segment is restored at launch', async ({ page }) => {
  await openLibrary(page, [...buildWatchingEntries(15), buildEntry(16)]);
  await page.keyboard.press('ArrowRight');
  await scrollToRow(page, 15);
  await getSegment(page, 'favourite').tap();
  await getSegment(page, 'watching').tap();
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByTestId('library-row-15')).toBeInViewport();

  await page.reload();
  await expect(page.getByTestId('library-row-1')).toBeInViewport();
});

test('the empty state opens Search', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No titles here yet').first()).toBeInViewport();
  await expectAccessible(page);
  await saveScreenshots(page, 'library-empty');
  await page.getByRole('button', { name: 'Search for a title' }).tap();
  await expect(page).toHaveURL('/search');
});

test('the first title is added from a poster of this season', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No account, no ads, no tracking.')).toBeInViewport();
  await expect(getEntryCount(page)).toBeHidden();
  await page
    .getByTestId(/^quick-add-/)
    .first()
    .tap();
  await page.getByRole('radio', { name: 'Completed' }).tap();
  await expect(getEntryCount(page)).toHaveText('1 title');
  await expect(getRows(page, 'completed')).toBeInViewport();
});

test('search counts the matches in every segment, offline', async ({ page, context, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  await openLibrary(page, [buildEntry(1, { status: 'completed' }), buildEntry(2), buildEntry(3)]);
  await page.getByRole('button', { name: 'Search in library' }).tap();
  await context.setOffline(true);

  await page.getByRole('textbox').fill('ﾌﾘｰﾚﾝ');
  await expect(getEntryCount(page)).toHaveText('0 of 2');
  await expect(getSegment(page, 'completed')).toHaveAccessibleName('Completed, 1 title');
  await saveScreenshots(page, 'library-no-matches');
  await page.getByRole('button', { name: 'Clear search and filters' }).tap();
  await expect(getEntryCount(page)).toHaveText('2 titles');
});

test('sort order and layout are remembered, and a filter changes the count', async ({ page }) => {
  await openLibrary(page, [buildEntry(1), buildEntry(2), buildEntry(3)]);
  await chooseLibraryAction(page, 'Show as posters');
  await chooseLibraryAction(page, /^Sort/);
  await page.getByRole('radio', { name: 'Title' }).tap();
  await expectAccessible(page);
  await saveScreenshots(page, 'library-sort');
  await page.keyboard.press('Escape');
  await page.reload();
  await expect(getRows(page, 'want')).toContainText(['アオのハコ', '葬送のフリーレン', 'ゆるキャン△']);
  await chooseLibraryAction(page, 'Show as list');

  await page.getByRole('button', { name: 'Filter' }).tap();
  await page.getByRole('checkbox', { name: 'Drama' }).tap();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Show 2 titles' }).tap();
  await expect(getEntryCount(page)).toHaveText('2 of 3');

  // The sample catalogue lacks title 3, so the request is left pending.
  await page.route('**/detail/*', () => undefined);
  await chooseLibraryAction(page, 'Pick one for me');
  await expect(page).toHaveURL(/\/anime\/[13]$/);
});

test('opens on a segment that has titles', async ({ page }) => {
  await openLibrary(page, [buildEntry(1, { status: 'completed' })]);
  await expect(getSegment(page, 'completed')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('library-row-1')).toBeInViewport({ ratio: 1 });
});

test('a change of layout keeps the scroll position', async ({ page }) => {
  await openLibrary(page, buildWatchingEntries(60), 'watching');
  await page.getByTestId('library-row-3').hover();
  const [firstBox, secondBox] = await Promise.all(
    [1, 2].map((animeId) => page.getByTestId(`library-row-${animeId}`).boundingBox()),
  );
  await page.mouse.wheel(0, 30.3 * (Number(secondBox?.y) - Number(firstBox?.y)));
  await expect(page.getByTestId('library-row-31')).toBeInViewport();
  await expect(page.getByTestId('library-row-30')).not.toBeInViewport();
  for (const action of ['Show as posters', 'Show as list']) {
    await chooseLibraryAction(page, action);
    await expect(page.getByTestId('library-row-31')).toBeInViewport({ ratio: 1 });
  }
});

test('Watching lists a rewatch apart, and its +1 keeps the status', async ({ page }) => {
  const rewatchedEntry = buildEntry(3, {
    status: 'favourite',
    rewatches: [{ state: 'active', watchedEpisodes: 4 }],
  });
  await openLibrary(page, [...buildWatchingEntries(2), rewatchedEntry], 'watching');
  await expect(getEntryCount(page)).toHaveText('2 titles · 1 rewatching');
  await expect(page.getByRole('heading', { name: 'Rewatching' })).toBeVisible();
  await getButton(page, '+1 episode of アオのハコ').tap();
  await expect(getRows(page, 'watching').filter({ hasText: 'アオのハコ' })).toContainText(/5 \/ 12.*×2/);
  await getSegment(page, 'favourite').tap();
  await expect(getRows(page, 'favourite')).toContainText(/12 \/ 12.*×2/);
});

test('the number of mounted rows does not grow with the library', async ({ page }) => {
  await openLibrary(page, buildWatchingEntries(2_000), 'watching');
  await expect(getEntryCount(page)).toHaveText('2,000 titles');
  await expect(page.getByTestId('library-row-1')).toBeVisible();
  expect(await getRows(page, 'watching').count()).toBeLessThan(20);
});
