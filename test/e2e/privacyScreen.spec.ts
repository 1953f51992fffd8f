import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';

import { expect, expectAccessible, getButton, saveScreenshots, stack, test } from './support';
import { readStoredKeys, seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';

const animeIds = range(1, 241);
const library = {
  entries: animeIds.map((id) => buildEntry(id)),
  metadata: animeIds.map((id) => buildAnime(id)),
};

async function openPrivacyAfterSearch(page: Page, { settings }: typeof ja | typeof en) {
  await seedLibrary(page, library);
  await page.goto('/schedule');
  await expect(page.getByTestId('schedule-slot').first()).toBeAttached();
  await page.getByTestId('tab-search').tap();
  await page.getByTestId('search-input').fill('フリーレン');
  await page.getByTestId('search-input').press('Enter');
  await expect(page.getByTestId('search-result-52991')).toBeVisible();
  await page.getByTestId('tab-library').tap();
  await getButton(page, settings.title).tap();
  await getButton(page, settings.about.privacy).tap();
  await expect(page.getByTestId('stored-library')).toContainText(/240.*kB/);
}

for (const [locale, messages] of [
  ['en-US', en],
  ['ja-JP', ja],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });
    const { privacy } = messages;

    test('the Privacy screen shows the exact search, and works by keyboard', async ({ page }) => {
      await openPrivacyAfterSearch(page, messages);
      await saveScreenshots(page, `privacy-top-${locale}`);
      const searchGroup = page.getByTestId('network-group-search');
      await searchGroup.getByRole('button').press('Enter');
      await expect(searchGroup).toContainText(new URL(stack.apiUrl).host);
      await expect(searchGroup.getByTestId('network-request-data')).toHaveText(
        `${stack.apiUrl}/search{"keyword":"フリーレン"}`,
      );
      await expectAccessible(page);
      for (const section of ['sent', 'activity'] as const) {
        await page
          .getByRole('heading', { name: privacy[section].title })
          .evaluate((heading) => heading.scrollIntoView());
        await saveScreenshots(page, `privacy-${section}-${locale}`);
      }

      await getButton(page, privacy.erase.label).press('Enter');
      await expect(page.getByText(privacy.erase.confirmMessage)).toBeVisible();
      await expectAccessible(page);
      await saveScreenshots(page, `privacy-erase-${locale}`);
      await page.keyboard.press('Escape');
      await expect(page.getByText(privacy.erase.confirmMessage)).toBeHidden();
      expect(await readStoredKeys(page)).toContain('library');
    });

    test('an entry is shown as the server holds it, and Erase shows both choices on a small phone', async ({
      page,
    }) => {
      const entry = buildEntry(1, {
        status: 'watching',
        watchedEpisodes: 7,
        note: 'private',
        tags: ['private'],
      });
      await seedLibrary(page, { entries: [entry], metadata: [buildAnime(1)] });
      const sheet = page.getByTestId('cloud-entry');
      const readableFields = page.getByTestId('cloud-entry-readable');
      await page.goto('/settings/privacy');
      await getButton(page, privacy.cloudEntry.title).tap();
      await expect(readableFields).toContainText('watchedEpisodes7');
      await expect(sheet).toContainText(privacy.cloudEntry.preview);
      await expect(sheet).not.toContainText('private');

      await page.goto('/settings');
      await page.getByTestId('storage-mode-cloud').tap();
      await getButton(page, messages.sync.setup.start).tap();
      await expect(page.getByTestId('sync-code')).toBeVisible();
      await page.keyboard.press('Escape');
      await expect(page.getByTestId('sync-status')).toHaveText(messages.sync.status.synced);
      await getButton(page, messages.settings.about.privacy).tap();
      await page.getByText(privacy.sent.signIn.name).evaluate((label) => label.scrollIntoView());
      await saveScreenshots(page, `privacy-sync-${locale}`);
      await getButton(page, privacy.cloudEntry.title).tap();
      await expect(readableFields).toContainText(
        /revision1schemaVersion2serverUpdatedAt\d.*watchedEpisodes7/,
      );
      await expect(sheet).not.toContainText('private');
      const ciphertext = await page.getByTestId('cloud-entry-ciphertext').innerText();
      expect(ciphertext).toMatch(/^[\w+/=]{396}$/);
      await expectAccessible(page);
      await saveScreenshots(page, `privacy-entry-${locale}`);
      await page.keyboard.press('Escape');
      const uploads = page.getByTestId('network-group-syncWrite');
      await uploads.getByRole('button').tap();
      await expect(uploads).toContainText(ciphertext);

      await page.setViewportSize({ width: 320, height: 568 });
      await getButton(page, privacy.erase.label).tap();
      for (const name of [privacy.erase.keepCloud, privacy.erase.deleteCloud])
        await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
      await saveScreenshots(page, `privacy-erase-cloud-${locale}`);
    });
  });
}

test('"Clear cached data" keeps the library, and "Erase everything" leaves a fresh install', async ({
  page,
}) => {
  await openPrivacyAfterSearch(page, en);
  await expect(page.getByTestId('stored-schedule')).toContainText('kB');
  await getButton(page, 'Clear cached data').tap();
  await expect(page.getByText('Cached data cleared')).toBeVisible();
  await expect(page.getByTestId('stored-schedule').getByText('0 broadcasts', { exact: true })).toBeVisible();
  await expect(page.getByTestId('stored-metadata')).toContainText('240 titles');

  await getButton(page, 'Erase everything').tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export a backup first').tap(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^mitacho-backup-.*\.json$/);
  await getButton(page, /^Erase$/).tap();
  await expect(page.getByText('Everything was erased')).toBeVisible();
  await expect(page.getByTestId('stored-total-size')).toHaveText('0 B');
  await expect(page.getByText('Nothing has been sent since launch')).toBeVisible();
  await saveScreenshots(page, 'privacy-erased');

  await getButton(page, /^Back$/).tap();
  await expect(page.getByTestId('library-first-run')).toBeVisible();
  await page.getByTestId('tab-search').tap();
  await expect(page.getByTestId('search-input')).toHaveValue('');
  expect(await readStoredKeys(page)).toEqual([]);
  expect(await page.evaluate(() => localStorage.length + sessionStorage.length)).toBe(0);
});
