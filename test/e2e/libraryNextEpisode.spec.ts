import { range } from 'es-toolkit';

import { chooseLibraryAction, expect, expectAccessible, getButton, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';
import { buildSlot, parseJapanTime } from '../fakes/scheduleBuilders';

const NOW_MS = parseJapanTime('2027-01-08 12:00');
const ANIME_IDS = range(1, 5);

/** Four episodes of each title have aired, and title `n` has `n` watched. */
test.beforeEach(async ({ page }) => {
  const timestamp = new Date(NOW_MS).toISOString();
  await page.clock.setSystemTime(NOW_MS);
  await seedLibrary(page, {
    entries: ANIME_IDS.map((animeId) =>
      buildEntry(animeId, { status: 'watching', watchedEpisodes: animeId, updatedAt: timestamp }),
    ),
    metadata: ANIME_IDS.map((animeId) =>
      buildAnime(animeId, {
        titleJa: `二行にわたるほど長い名前のテスト作品 ${animeId}`,
        fetchedAt: timestamp,
      }),
    ),
    preferences: {
      scheduleCache: {
        fetchedAt: timestamp,
        slots: ANIME_IDS.map((animeId) => buildSlot('2027-01-09 23:00', { animeId, episodeNumber: 5 })),
        airedEpisodeCounts: ANIME_IDS.map((animeId) => ({ animeId, episodeCount: 4 })),
      },
    },
  });
  await page.goto('/');
});

for (const animeId of [1, 3]) {
  test(`tapping "${4 - animeId} behind" catches up, with undo`, async ({ page }) => {
    const row = page.getByTestId(`library-row-${animeId}`);
    await expect(row).toContainText('Next: Ep. 5');
    await getButton(row, `${4 - animeId} behind`).tap();
    await expect(row).toContainText('4 / 12');
    await expect(getButton(row, 'behind')).toBeHidden();
    await getButton(page, 'Undo').tap();
    await expect(row).toContainText(`${animeId} / 12`);
  });
}

test('a row shows its time left, and stays under the Behind filter after its +1', async ({ page }) => {
  await chooseLibraryAction(page, /^Sort/);
  await page.getByRole('radio', { name: 'Time left' }).tap();
  await page.keyboard.press('Escape');
  await getButton(page, 'Filter').tap();
  await page.getByRole('checkbox', { name: 'Behind' }).tap();
  await getButton(page, 'Show 3 titles').tap();
  const row = page.getByTestId('library-row-3');
  await expect(row).toContainText('3 h 36 min left');
  await getButton(row, '+1').tap();
  await expect(page.getByTestId('library-entry-count')).toHaveText('2 of 4');
  await expect(row).toContainText('3 h 12 min left');
});

test('a 320×568 screen fits three whole rows with two-line titles', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expectAccessible(page);
  await expect(page.getByTestId('library-row-3')).toBeInViewport({ ratio: 1 });
});
