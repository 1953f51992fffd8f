import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import type { Locator, Page } from '@playwright/test';

import type { BackupFile } from '@mitacho/core/backup/backupFile';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { expect, expectAccessible, getButton, longPressElement, saveScreenshots, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildBackupJson, buildMalAnime, buildMalXml } from '../fakes/backupBuilders';
import { buildAnime, buildEntry } from '../fakes/builders';

const sampleJson = readFileSync('dev/sample-library.json', 'utf8');
const entries = [
  buildEntry(1, { status: 'want' }),
  buildEntry(19, { status: 'watching', watchedEpisodes: 4 }),
  buildEntry(20, { status: 'favourite', watchedEpisodes: 12, userScore: 9 }),
];
const library = { entries, metadata: entries.map(({ animeId }) => buildAnime(animeId)) };

async function chooseFile(page: Page, buttonName: string, contents: string | Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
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
  counts: [added: number, updated: number, removed: number],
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
    await expect(page.getByTestId('library-entry-count')).toHaveText(/^0\b/);
  }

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
    buildMalAnime(19, { my_status: 'On-Hold' }),
    buildMalAnime(unlistedAnimeId),
  ]);
  await page.goto('/settings');
  await chooseFile(page, 'Import JSON', gzipSync(xml));
  await expect(page.getByTestId(/^import-status-count-/)).toHaveText(['0', '1', '2', '0']);
  await context.setOffline(true);
  await getButton(page, 'Merge').click();
  const result = page.getByTestId('import-result');
  await expect(result).toContainText('Title details will load when you are back online');
  await expectAccessible(page);
  await saveScreenshots(page, 'import-result-en');
  await context.setOffline(false);
  await expect(result).toContainText('1 title is not in the catalogue');
  await page.keyboard.press('Escape');

  const { text } = await downloadFile(page, 'Export for MyAnimeList');
  expect(text).toContain('<series_title>Sousou no Frieren</series_title>');
  expect(text).toContain('<my_finish_date>2024-03-00</my_finish_date>');
  expect(text).toContain(`<series_animedb_id>${unlistedAnimeId}</series_animedb_id>`);

  await page.goto('/stats');
  await expect(page.getByTestId('stats-all-time-count')).toHaveText('2');
  await expect(page.getByTestId('stats-season-count')).toHaveText('0');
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
    await getButton(page, '統合する').click();
    await expectChangeCounts(page.getByTestId('import-result'), [112, 0, 0]);
    await saveScreenshots(page, 'import-result-ja');
    await getButton(page, 'ライブラリを開く').click();

    await expect(page.getByTestId('backup-suggestion')).toBeVisible();
    await saveScreenshots(page, 'backup-suggestion-ja');
    const { text } = await downloadFile(page, '書き出す');
    expect((JSON.parse(text) as BackupFile).entries).toEqual((JSON.parse(sampleJson) as BackupFile).entries);
    await expect(page.getByTestId('backup-suggestion')).toBeHidden();
  });
});
