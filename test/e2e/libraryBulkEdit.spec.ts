import type { Page } from '@playwright/test';

import { type LibraryEntry, MAX_TAG_LENGTH } from '@mitacho/core/library/libraryEntry';

import {
  chooseLibraryAction,
  expect,
  expectAccessible,
  getButton,
  saveScreenshots,
  selectTab,
  test,
} from './support';
import { readStoredEntries, seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';

async function selectAllTitles(page: Page, entries: LibraryEntry[]) {
  await seedLibrary(page, { entries, metadata: entries.map(({ animeId }) => buildAnime(animeId)) });
  await page.goto('/');
  await chooseLibraryAction(page, 'Select titles');
  await getButton(page, 'Select all').tap();
}

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

test('a bulk edit is one undo step', async ({ page }) => {
  await selectAllTitles(page, [buildEntry(1), buildEntry(2), buildEntry(3)]);
  await page.getByRole('checkbox', { name: /テスト作品 2/ }).tap();
  await expectAccessible(page);
  await getButton(page, 'Status').tap();
  await page.getByRole('radio', { name: 'Completed' }).tap();
  await expect(page.getByTestId('library-segment-completed')).toHaveAccessibleName('Completed, 2 titles');
  await expect(getHeading(page, '0 selected')).toBeVisible();

  await getButton(page, 'Undo').tap();
  await expect(page.getByTestId('library-entry-count')).toHaveText('3 titles');
});

test('the selection lasts until Done', async ({ page }) => {
  await selectAllTitles(
    page,
    [1, 2, 3].map((animeId) => buildEntry(animeId, { status: 'completed' })),
  );
  await saveScreenshots(page, 'library-selection');
  await getButton(page, 'Finish date').tap();
  await getButton(page.getByRole('dialog'), 'Close').tap();
  await selectTab(page, 'library-segment-completed');
  await getButton(page, 'Search in library').tap();
  await page.getByLabel('Title, note or tag').fill('作品 2');
  await expect(page.getByText('2 selected outside this list')).toBeVisible();
  await selectTab(page, 'library-segment-want');
  await expect(getHeading(page, '3 selected')).toBeVisible();
  await getButton(page, 'Done').tap();
  await expect(getHeading(page, 'Library')).toBeVisible();
});

test('choosing Watching again keeps the marks, and a removal asks and leaves out rewatches', async ({
  page,
}) => {
  await selectAllTitles(page, [
    buildEntry(1, { status: 'watching', inactiveReason: 'on-hold' }),
    buildEntry(2, { status: 'watching', inactiveReason: 'dropped' }),
    buildEntry(3, { status: 'favourite', rewatches: [{ state: 'active', watchedEpisodes: 2 }] }),
  ]);
  await getButton(page, 'Status').tap();
  await page.getByRole('radio', { name: 'Watching' }).tap();
  await getButton(page, 'Remove').tap();
  await getButton(page, 'Cancel').tap();
  await expect(getHeading(page, 'On hold')).toBeVisible();
  await expect(getHeading(page, 'Dropped')).toBeVisible();

  await getButton(page, 'Remove').tap();
  await getButton(page, 'Remove 2 titles').tap();
  await expect(page.getByTestId('library-entry-count')).toHaveText('0 titles · 1 rewatching');
});

test('tags are added and removed in bulk, filtered by and renamed', async ({ page }) => {
  await selectAllTitles(page, [
    buildEntry(1, { tags: ['old', 'cozy'] }),
    buildEntry(2),
    buildEntry(3, { tags: ['Winter'] }),
  ]);
  await page.getByRole('checkbox', { name: /テスト作品 3/ }).tap();
  await getButton(page, 'Tags').tap();
  await page.getByRole('textbox').fill('<b>泣ける</b>');
  await page.keyboard.press('Enter');
  await saveScreenshots(page, 'library-bulk-tags');
  await getButton(page, /Remove.*old/).tap();
  await getButton(page, 'Add cozy to all').tap();
  await page.keyboard.press('Escape');
  await getButton(page, 'Done').tap();

  await getButton(page, 'Filter').tap();
  await page.getByRole('checkbox', { name: 'cozy' }).tap();
  await saveScreenshots(page, 'library-filter');
  await getButton(page, 'Show 2 titles').tap();
  await chooseLibraryAction(page, 'Rename or delete tags');
  await getButton(page.getByRole('dialog', { name: 'Tags' }), 'cozy').tap();
  await page.getByLabel('Tag name').fill(' ');
  await getButton(page, 'Rename on 2 titles').tap();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByLabel('Tag name').fill('ｗｉｎｔｅｒ');
  await getButton(page, 'Merge into “Winter”').tap();
  await expect(page.getByTestId('library-entry-count')).toHaveText('3 of 3');
  await expect
    .poll(async () => Object.values(await readStoredEntries(page)).map(({ tags }) => tags))
    .toEqual([['<b>泣ける</b>', 'Winter'], ['<b>泣ける</b>', 'Winter'], ['Winter']]);
});

test('the bulk tag sheet asks before it discards a tag above the length limit', async ({ page }) => {
  await selectAllTitles(page, [buildEntry(1)]);
  await getButton(page, 'Tags').tap();
  await page.getByRole('textbox').fill('a'.repeat(MAX_TAG_LENGTH + 1));
  await getButton(page, 'Close').tap();
  await getButton(page, 'Discard').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a bulk finish date skips a selected title that is not finished', async ({ page }) => {
  const completedAt = '2026-01-15T12:00:00.000Z';
  await selectAllTitles(page, [
    buildEntry(1, { status: 'watching', completedAt }),
    buildEntry(2, { status: 'completed', completedAt }),
  ]);
  await selectTab(page, 'library-segment-completed');
  await expect(getButton(page, 'Finish date')).toBeDisabled();
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Finish date').tap();
  await getButton(page, /^Unknown/).tap();
  await expect
    .poll(() => readStoredEntries(page))
    .toMatchObject({ 1: { completedAt }, 2: { completedAt: null } });
});

test('Undo waits until the sheet in which a tag was deleted has closed', async ({ page }) => {
  await page.clock.install();
  await seedLibrary(page, { entries: [buildEntry(1, { tags: ['cozy'] })], metadata: [buildAnime(1)] });
  await page.goto('/');
  await chooseLibraryAction(page, 'Rename or delete tags');
  await getButton(page.getByRole('dialog', { name: 'Tags' }), 'cozy').tap();
  await page.getByLabel('Tag name').fill('warm、calm');
  await getButton(page, 'Rename on 1 title').tap();
  await expect(page.getByText(/^Enter one name/)).toBeVisible();
  await getButton(page, 'Delete tag').tap();
  await expect(page.getByText('No tags')).toBeVisible();
  await page.clock.fastForward(60_000);
  await getButton(page, 'Close').tap();
  await getButton(page, 'Undo').tap();
  await expect(page.getByTestId('library-row-1')).toContainText('#cozy');
});
