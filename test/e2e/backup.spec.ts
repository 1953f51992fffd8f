import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import type { Locator, Page } from '@playwright/test';

import type { BackupFile } from '@mitacho/core/backup/backupFile';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { expect, expectAccessible, getButton, longPressElement, saveScreenshots, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildAnilistAccount, buildBackupJson, buildMalAnime, buildMalXml } from '../fakes/backupBuilders';
import { buildAnime, buildEntry } from '../fakes/builders';

const sampleJson = readFileSync('dev/sample-library.json', 'utf8');
const entries = [
  buildEntry(1, { status: 'want' }),
  buildEntry(19, { status: 'watching', watchedEpisodes: 4 }),
  buildEntry(20, { status: 'favourite', watchedEpisodes: 12, userScore: 9 }),
];
const library = { entries, metadata: entries.map(({ animeId }) => buildAnime(animeId)) };

async function chooseFile(page: Page, buttonName: string, contents: string | Buffer, container?: Locator) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    (container?.getByRole('button', { name: buttonName }) ?? getButton(page, buttonName)).click(),
  ]);
  // The name and the MIME type are wrong on purpose: only the content identifies the format.
  await chooser.setFiles({ name: 'download.bin', mimeType: 'image/png', buffer: Buffer.from(contents) });
}

async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

async function expectChangeCounts(
  container: Locator,
  counts: [added: number, updated: number, removed: number, kept?: number],
) {
  await expect(container.getByTestId(/^import-\w+-count$/)).toHaveText(counts.map(String));
}

async function showEntryRow(page: Page, { animeId, status }: LibraryEntry): Promise<Locator> {
  await page.getByTestId(`library-segment-${status}`).click();
  const row = page.getByTestId(`library-row-${animeId}`);
  await expect(row).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByTestId('library-entry-count')).toHaveText(/^1\b/);
  return row;
}

async function expectSeededLibrary(page: Page) {
  await page.goto('/');
  for (const entry of entries) await showEntryRow(page, entry);
}

test('Acceptance 9: Backup round trip', async ({ page }) => {
  await seedLibrary(page, library);
  await page.goto('/settings');
  const backup = await downloadFile(page, 'Export JSON');
  expect(backup.name).toMatch(/^mitacho-backup-\d{4}-\d\d-\d\d\.json$/);
  expect(JSON.parse(backup.text)).toMatchObject({ format: 'anime-library', version: 1, entries });
  await expect(getButton(page, 'Export JSON')).toContainText('Last export:');

  await page.goto('/');
  for (const entry of entries) {
    await longPressElement(await showEntryRow(page, entry));
    await getButton(page, 'Remove from library').click();
    await expect(page.getByTestId(`library-row-${entry.animeId}`)).toHaveCount(0);
  }
  await expect(page.getByTestId('library-first-run')).toBeVisible();

  await getButton(page, 'Settings').click();
  await chooseFile(page, 'Import JSON', backup.text);
  await expect(page.getByTestId(/^import-status-count-/)).toHaveText(['1', '1', '0', '1']);
  await expect(page.getByTestId('import-mode-merge')).toContainText('3 titles stay removed');
  await expectChangeCounts(page.getByTestId('import-mode-replace'), [3, 0, 0]);
  await getButton(page, 'Replace').click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await expectSeededLibrary(page);
});

test('Acceptance 10: Bad backup file', async ({ page }) => {
  await seedLibrary(page, library);
  await page.goto('/settings');
  await chooseFile(page, 'Import JSON', buildBackupJson([buildEntry(30)], { format: 'other' }));
  await expect(page.getByText('Not a valid backup', { exact: true })).toBeVisible();
  await expect(page.getByText('“format” cannot be "other".')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'import-problem-en');
  await expectSeededLibrary(page);
});

test('a Replace can be undone after a restart', async ({ page }) => {
  await seedLibrary(page, library);
  await page.goto('/settings');
  await chooseFile(page, 'Import from MyAnimeList', sampleJson);
  await expectChangeCounts(page.getByTestId('import-mode-replace'), [109, 3, 0]);
  await expectAccessible(page);
  await saveScreenshots(page, 'import-preview-en');
  await getButton(page, 'Replace').press('Enter');
  await expect(page.getByText('Import complete')).toBeVisible();

  await page.reload();
  await getButton(page, 'Undo last import').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await saveScreenshots(page, 'data-section-en');
  await getButton(page, 'Undo last import').click();
  await saveScreenshots(page, 'import-undo-en');
  await getButton(page, 'Undo import').click();
  await expect(getButton(page, 'Undo last import')).toBeHidden();
  await getButton(page, 'Back').first().click();
  for (const entry of entries) await showEntryRow(page, entry);
});

test('a MyAnimeList list imports offline, loads its details on reconnection and exports again', async ({
  page,
  context,
  consoleErrors,
}) => {
  consoleErrors.allowFailedRequests();
  const unlistedAnimeId = 987_654_321;
  const xml = buildMalXml([
    buildMalAnime(52991, { my_finish_date: '2024-03-00', my_score: 10, my_watched_episodes: 28 }),
    buildMalAnime(19, { my_status: 'On-Hold', series_title: 'Name in the file' }),
    buildMalAnime(unlistedAnimeId, { series_title: 'Unlisted short', my_start_date: '01/02/2024' }),
    buildMalAnime(20, { my_status: 'Someday' }),
  ]);
  await page.goto('/settings?sheet=import');
  await expect(page.getByTestId('import-sources')).toContainText('myanimelist.net/panel.php?go=export');
  await expectAccessible(page);
  await saveScreenshots(page, 'import-sources-en');
  await chooseFile(page, 'Import from MyAnimeList', gzipSync(xml), page.getByTestId('import-sources'));
  await expect(page.getByTestId(/^import-status-count-/)).toHaveText(['0', '1', '2', '0']);
  await expect(page.getByText('Watching includes 1 on hold.')).toBeVisible();
  await saveScreenshots(page, 'import-first-en');
  await getButton(page, 'See what is not imported').click();
  await expect(page.getByText('The status "Someday" cannot be read.')).toBeVisible();
  await saveScreenshots(page, 'import-omissions-en');
  await page.keyboard.press('Escape');

  await context.setOffline(true);
  await getButton(page, 'Import 3 titles').click();
  await expect(page.getByTestId('library-row-19')).toContainText('Name in the file');
  await saveScreenshots(page, 'import-library-en');
  await page.getByTestId('title-language-offer').getByRole('button', { name: 'English' }).click();
  await context.setOffline(false);
  await expect(page.getByTestId('library-row-19')).toContainText('Monster');
  await page.getByTestId('library-segment-completed').click();
  await expect(page.getByTestId(`library-row-${unlistedAnimeId}`)).toContainText('Unlisted short');
  await expect(page.getByTestId('library-row-52991')).toContainText('Frieren');

  await page.goto('/settings');
  await getButton(page, 'Export for MyAnimeList').click();
  await expect(page.getByRole('checkbox', { name: /^Overwrite/ })).not.toBeChecked();
  await saveScreenshots(page, 'import-export-en');
  const { text } = await downloadFile(page, 'Export XML');
  expect(text).not.toContain('<update_on_import>1<');
  expect(text).toContain('<series_title>Sousou no Frieren</series_title>');
  expect(text).toContain('<my_finish_date>2024-03-00</my_finish_date>');
  expect(text).toContain(`<series_animedb_id>${unlistedAnimeId}</series_animedb_id>`);

  await page.goto('/stats');
  await expect(page.getByTestId('stats-all-time-count')).toHaveText('2');
  await expect(page.getByTestId('stats-season-count')).toHaveText('0');
});

test('an AniList download is mapped on the device, and its preview compares both versions', async ({
  page,
}) => {
  const requestTexts: string[] = [];
  page.on('request', (request) => requestTexts.push(`${request.url()} ${request.postData()}`));
  await seedLibrary(page, { entries: [buildEntry(52991, { status: 'watching', watchedEpisodes: 3 })] });
  await page.goto('/settings');
  const rows = [{ series_id: 154587, progress: 28 }, { series_id: 21 }, { series_id: 99_999_999 }];
  await chooseFile(page, 'Import from AniList', buildAnilistAccount(rows));
  await expect(page.getByText('1 entry has no MyAnimeList ID and is left out.')).toBeVisible();
  const mergeCard = page.getByTestId('import-mode-merge');
  await expectChangeCounts(mergeCard, [1, 0, 0, 1]);
  await saveScreenshots(page, 'import-anilist-en');

  await mergeCard.getByRole('button', { name: /Keep yours/ }).click();
  await page
    .getByTestId('import-title-52991')
    .getByRole('radio', { name: /This file/ })
    .click();
  await expectAccessible(page);
  await saveScreenshots(page, 'import-titles-en');
  await getButton(page, 'Done').click();
  await expectChangeCounts(mergeCard, [1, 1, 0]);
  await getButton(page, 'Merge').click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'import-result-en');
  await getButton(page, 'Open Library').click();
  await page.getByTestId('library-segment-completed').click();
  await expect(page.getByTestId('library-entry-count')).toHaveText(/^2\b/);
  expect(requestTexts.filter((text) => /154587|anilist\.co|example\.com/.test(text))).toEqual([]);
});

test('the join action opens the code field, and a reload does not', async ({ page }) => {
  await page.goto('/settings?sheet=join');
  await expect(page.getByTestId('sync-code-input')).toBeVisible();
  await expect(page).toHaveURL(/\/settings$/);
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('a first import leads to the library, whose suggestion exports it', async ({ page }) => {
    await page.goto('/settings');
    await chooseFile(page, 'JSONを読み込む', buildBackupJson([{ ...buildEntry(1), status: 'paused' }]));
    await expect(page.getByText('1件目：「status」に "paused" は使えません。')).toBeVisible();
    await saveScreenshots(page, 'import-problem-ja');
    await getButton(page, 'OK').click();
    await saveScreenshots(page, 'data-section-ja');

    await chooseFile(page, 'JSONを読み込む', sampleJson);
    await expect(page.getByText('112作品が見つかりました')).toBeVisible();
    await saveScreenshots(page, 'import-preview-ja');
    await getButton(page, '112作品を読み込む').click();

    await expect(page.getByTestId('backup-suggestion')).toBeVisible();
    await saveScreenshots(page, 'backup-suggestion-ja');
    const { text } = await downloadFile(page, '書き出す');
    expect((JSON.parse(text) as BackupFile).entries).toEqual((JSON.parse(sampleJson) as BackupFile).entries);
    await expect(page.getByTestId('backup-suggestion')).toBeHidden();
  });
});
