import { en } from '@/i18n/en';

import { expect, expectAccessible, saveScreenshots, test } from './support';
import { readStoredKeys, seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';

test('a change is undone from Recent changes after a restart', async ({ page }) => {
  await seedLibrary(page, {
    entries: [buildEntry(1, { status: 'watching', watchedEpisodes: 3 })],
    metadata: [buildAnime(1)],
    preferences: { libraryView: { activeStatus: 'watching' } },
  });
  await page.goto('/');
  const row = page.getByTestId('library-row-1');
  await row.getByText('+1').tap();
  await expect.poll(() => readStoredKeys(page)).toContain('recentChanges');

  await page.reload();
  await expect(row).toContainText(/4\s*\/\s*12/);
  await page.getByRole('button', { name: en.library.menu }).tap();
  await page.getByRole('button', { name: en.undo.title }).tap();
  await saveScreenshots(page, 'recent-changes');
  await page.getByTestId('recent-change').getByRole('button').tap();
  await expect(page.getByTestId('recent-change')).toContainText(en.undo.outcome.reverted);
  await expect(row).toContainText(/3\s*\/\s*12/);
  await expectAccessible(page);
});
