import type { Page } from '@playwright/test';

import { TITLE_PAGE_COUNT } from '@mitacho/core/catalogue/titlePage';

import { expect } from './fixtures';
import { chooseLibraryAction, getButton, selectTab } from './locators';
import { buildBackupJson } from '../../fakes/backupBuilders';
import { buildEntry } from '../../fakes/builders';

const FRIEREN_ID = 52991;

const tapButton = (page: Page, name: string | RegExp) => getButton(page, name).first().tap();
const tapOption = (page: Page, name: string) => page.getByRole('radio', { name }).last().tap();

async function runUntilResponse(page: Page, path: string, runAction: () => Promise<unknown>) {
  const [response] = await Promise.all([
    page.waitForResponse(`**/serveApi/${path}`, { timeout: 60_000 }),
    runAction(),
  ]);
  return response;
}

async function downloadFile(page: Page, buttonName: string | RegExp) {
  await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
}

async function exerciseSearch(page: Page) {
  await runUntilResponse(page, 'popular-anime', () => page.getByTestId('tab-search').tap());
  await runUntilResponse(page, 'search', () => page.getByTestId('search-input').fill('ﾌﾘｰﾚﾝ'));
  await page.getByTestId('search-filter-genre').tap();
  await runUntilResponse(page, 'search', async () => {
    await page.getByRole('checkbox', { name: 'Fantasy', exact: true }).tap();
    await tapButton(page, 'Done');
  });
  await page.getByTestId('search-filter-season').tap();
  await runUntilResponse(page, 'search', async () => {
    await tapOption(page, '2023');
    await tapButton(page, 'Done');
  });
  await page.getByTestId('search-filter-studio').tap();
  await page.getByLabel('Find a studio').fill('madh');
  await runUntilResponse(page, 'search', () => tapOption(page, 'Madhouse'));
  await page.getByTestId(`quick-add-${FRIEREN_ID}`).tap();
  await tapOption(page, 'Watching');
}

async function exerciseLibrary(page: Page) {
  await page.getByTestId('tab-library').tap();
  await selectTab(page, 'library-segment-watching');
  await tapButton(page, /^\+1 episode/);
  await tapButton(page, 'Search in library');
  await page.getByLabel('Title, note or tag').fill('frieren');
  await tapButton(page, 'Close library search');
  await chooseLibraryAction(page, 'Show as posters');
  await chooseLibraryAction(page, 'Show as list');
  await chooseLibraryAction(page, /^Sort:/);
  await tapOption(page, 'Next airing');
  await page.keyboard.press('Escape');
  await tapButton(page, /^Edit/);
  await tapOption(page, 'Score 8');
  await tapButton(page, 'Remove from library');
  await tapButton(page, 'Undo');
}

/** Resolves to the addresses of the preview and the links. */
async function exerciseDetail(page: Page): Promise<string[]> {
  const previewResponse = await runUntilResponse(page, 'preview', () =>
    page.getByTestId(`library-row-${FRIEREN_ID}`).getByText('葬送のフリーレン').tap(),
  );
  const tappedUrls = [((await previewResponse.json()) as { previewUrl: string }).previewUrl];
  await expect(page.getByText('No preview')).toBeVisible();
  await page.getByTestId('detail-episode-3').tap();
  await tapButton(page, 'Play 勇者');
  await expect(page.getByTestId('preview-progress')).toBeAttached();
  for (const name of ['Official site', /^X$/, 'Wikipedia excerpt', 'CC BY-SA', 'View 勇者 on iTunes']) {
    const [linkedPage] = await Promise.all([page.context().waitForEvent('page'), tapButton(page, name)]);
    await linkedPage.waitForURL(/^http/);
    tappedUrls.push(linkedPage.url());
    await linkedPage.close();
  }
  await tapButton(page, /^Back$/);
  return tappedUrls;
}

async function exerciseSchedule(page: Page) {
  await page.getByTestId('tab-schedule').tap();
  await selectTab(page, 'schedule-day-5');
  await page.getByRole('switch', { name: 'Next week' }).tap();
  await page
    .getByTestId('schedule-list-5')
    .getByRole('button', { name: /more airings? of/ })
    .first()
    .tap();
  await page
    .getByTestId('schedule-list-5')
    .getByRole('button', { name: /^Add to calendar:/ })
    .first()
    .tap();
  await tapButton(page, /^Region and channels/);
  await tapOption(page, 'Kinki');
  await tapButton(page, 'Done');
  await page.getByRole('switch', { name: 'My library' }).tap();
}

async function exerciseSettings(page: Page) {
  await page.getByTestId('tab-library').tap();
  await tapButton(page, 'Settings');
  await tapButton(page, 'Title language');
  await tapOption(page, 'Romaji');
  await downloadFile(page, 'Export JSON');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Import JSON')]);
  const backup = buildBackupJson([
    buildEntry(1, { status: 'completed', userScore: 9, completedAt: new Date().toISOString() }),
  ]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(backup) });
  await runUntilResponse(page, `catalogue/*/${TITLE_PAGE_COUNT - 1}`, () => tapButton(page, 'Merge'));
  await tapButton(page, 'Done');
  await tapButton(page, /^Back$/);
}

async function exerciseStats(page: Page) {
  await page.getByTestId('tab-stats').tap();
  await expect(page.getByTestId('stats-all-time-count')).toHaveText('1');
  await page.getByRole('radio', { name: 'Activity' }).tap();
  await tapButton(page, /^Season recap/);
  await downloadFile(page, 'Download image');
  await tapButton(page, /^Close$/);
  await page.getByTestId('stats-episode-count').tap();
  await tapButton(page, /^Back$/);
}

/**
 * Uses every screen of a fresh install in local mode, and ends on the Privacy screen.
 * Resolves to the addresses of the previews that it played and the links that it opened.
 */
export async function exerciseAllScreens(page: Page): Promise<string[]> {
  await page.goto('/');
  await exerciseSearch(page);
  await exerciseLibrary(page);
  const tappedUrls = await exerciseDetail(page);
  await exerciseSchedule(page);
  await exerciseSettings(page);
  await exerciseStats(page);
  await page.getByTestId('tab-library').tap();
  await tapButton(page, 'Settings');
  await tapButton(page, 'Privacy');
  await expect(page.getByTestId('stored-library')).toContainText('2 titles');
  return tappedUrls;
}
