import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';

import { expect, expectAccessible, saveScreenshots, test } from './support';
import { readStoredItems, readStoredKeys, seedLibrary, seedStoredItems } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createStoredItems } from '../fakes/createStoredItems';

const library = {
  entries: [1, 5].map((animeId) => buildEntry(animeId, { status: 'watching' })),
  metadata: [1, 5].map((animeId) => buildAnime(animeId)),
  preferences: { libraryView: { activeStatus: 'watching' as const } },
};

const getRow = (page: Page, animeId: number) => page.getByTestId(`library-row-${animeId}`);
const addEpisode = (page: Page, animeId: number) => getRow(page, animeId).getByText('+1').tap();
const ONE_EPISODE_PATTERN = /1\s*\/\s*12/;

test("two tabs show and keep each other's edits", async ({ page, context }) => {
  await seedLibrary(page, library);
  const secondPage = await context.newPage();
  await page.goto('/');
  await secondPage.goto('/');
  await addEpisode(secondPage, 5);
  await addEpisode(page, 1);
  await expect(getRow(secondPage, 1)).toContainText(ONE_EPISODE_PATTERN);

  await page.reload();
  for (const animeId of [1, 5]) await expect(getRow(page, animeId)).toContainText(ONE_EPISODE_PATTERN);
});

for (const [locale, { storage, common, backup }] of [
  ['en-US', en],
  ['ja-JP', ja],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a damaged library is recovered through its raw data', async ({ page }) => {
      await seedStoredItems(page, (await createStoredItems(library)).set('library', '{"version":1,"sta'));
      await page.goto('/settings');
      await expect(page.getByText(storage.recovery.reason.corrupt)).toBeVisible();
      await page.getByRole('button', { name: common.actions.retry }).press('Enter');
      await expect(page.getByText(storage.recovery.retryFailed)).toBeVisible();
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('button', { name: storage.recovery.saveRawData }).tap(),
      ]);
      await expect(page.getByText(storage.recovery.saved)).toBeVisible();
      await expectAccessible(page);
      await saveScreenshots(page, `recovery-${locale}`);

      await page.getByRole('button', { name: storage.recovery.startEmpty }).tap();
      await page.getByRole('button', { name: storage.recovery.confirm }).tap();
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.getByRole('button', { name: backup.import.json }).tap(),
      ]);
      await chooser.setFiles(await download.path());
      await expect(page.getByTestId(/^import-status-count-/)).toHaveText(['0', '2', '0', '0']);
    });

    test('a lost byte is repaired from the daily restore point, which Settings also restores', async ({
      page,
    }) => {
      await seedLibrary(page, library);
      await page.goto('/');
      await addEpisode(page, 1);
      await expect
        .poll(() => readStoredKeys(page), { timeout: 15_000 })
        .toContainEqual(expect.stringMatching(/^restorePoint:/));
      const { keys, values } = await readStoredItems(page);
      await seedStoredItems(
        page,
        new Map(keys.map((key, index) => [key, values[index]!.slice(key.startsWith('library:') ? 1 : 0)])),
      );
      await page.goto('/');
      await expect(page.getByRole('button', { name: storage.recovery.chooseRestorePoint })).toBeVisible();
      await saveScreenshots(page, `repair-${locale}`);
      await page.getByRole('button', { name: storage.recovery.recover }).tap();
      await page.getByRole('button', { name: storage.recovery.confirmRecover }).tap();
      await expect(getRow(page, 1)).toContainText(ONE_EPISODE_PATTERN);

      await page.goto('/settings');
      await page.getByRole('button', { name: storage.restorePoints.title }).tap();
      await page.getByRole('button', { name: storage.restorePoints.reason.daily }).tap();
      await page.getByRole('button', { name: storage.restorePoints.confirm, exact: true }).tap();
      await expect(page.getByText(storage.restorePoints.restored)).toBeVisible();
      await expect(page.getByRole('button', { name: storage.restorePoints.reason.restore })).toBeVisible();
      await saveScreenshots(page, `restore-points-${locale}`);
      await expectAccessible(page);
    });

    test('a failed write is shown, and is repeated until it succeeds', async ({ page }) => {
      await seedLibrary(page, library);
      await page.goto('/');
      await expect(getRow(page, 1)).toBeVisible();
      // Adding a key that exists aborts the transaction, as an exceeded quota does.
      const originalPut = await page.evaluateHandle(() => {
        const descriptor = Object.getOwnPropertyDescriptor(IDBObjectStore.prototype, 'put')!;
        IDBObjectStore.prototype.put = function (this: IDBObjectStore) {
          return this.add('', 'library');
        };
        return descriptor;
      });
      await addEpisode(page, 1);
      await expect(page.getByRole('alert')).toContainText(storage.writeFailure.title);
      await expectAccessible(page);
      await saveScreenshots(page, `write-failure-${locale}`);

      await originalPut.evaluate(
        (descriptor) => void Object.defineProperty(IDBObjectStore.prototype, 'put', descriptor),
      );
      await expect(page.getByText(storage.writeFailure.title)).toBeHidden();
      await page.reload();
      await expect(getRow(page, 1)).toContainText(ONE_EPISODE_PATTERN);
    });
  });
}
