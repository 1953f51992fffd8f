import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { expect, expectAccessible, getButton, saveScreenshots, test } from './support';
import { readStoredEntries, seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createDatedLibrary } from '../fakes/createDatedLibrary';

const FRIEREN_ID = 52991;
const SEQUEL_ID = 59978;
const imageUrl = 'https://functions.test/cover';

async function openLibrary(page: Page, path: string, overrides: Partial<LibraryEntry> = {}) {
  await page.clock.setSystemTime(new Date('2027-01-08T12:00:00Z'));
  await seedLibrary(page, {
    entries: [
      buildEntry(FRIEREN_ID, {
        status: 'watching',
        watchedEpisodes: 3,
        startedOn: '2026-12-30',
        watchLog: [
          ['2026-12-30', 1, 2],
          ['2027-01-08', 3, 3],
        ],
        ...overrides,
      }),
      buildEntry(1, {
        status: 'favourite',
        watchedEpisodes: 26,
        tags: ['SF', 'ジャズ', 'with family'],
        rewatches: [
          {
            state: 'finished',
            watchedEpisodes: 26,
            watchLog: [['2027-01-04', 24, 26]],
            finishedOn: '2027-01-04',
          },
        ],
      }),
    ],
    metadata: [
      buildAnime(FRIEREN_ID, { titleJa: '葬送のフリーレン', episodesTotal: 28, imageUrl }),
      buildAnime(1, { titleJa: 'カウボーイビバップ', episodesTotal: 26, year: 1998, imageUrl }),
    ],
  });
  await page.goto(path);
}

const readEntry = async (page: Page) => (await readStoredEntries(page))[FRIEREN_ID];
const getRecord = (page: Page, date: string, animeId = FRIEREN_ID) =>
  page.getByTestId(`history-record-${date}-${animeId}`);

test('a record moves to yesterday in one tap, and a cleared date can be undone', async ({ page }) => {
  await openLibrary(page, '/history');
  await expect(page.getByTestId('history-total-episodes')).toHaveText('29');
  await getButton(page, /^Move to yesterday/).tap();
  await expect(getRecord(page, '2027-01-07')).toContainText('Episode 3');
  await expect(page.getByRole('heading', { name: 'Today' })).toHaveCount(0);

  await getButton(getRecord(page, '2027-01-04', 1), /^Change date/).tap();
  await getButton(page, /^Clear date/).tap();
  await expect(page.getByTestId('history-total-episodes')).toHaveText('3');
  await expect(page.getByTestId('history-total-finishes')).toHaveText('0');
  await getButton(page, 'Undo').tap();
  await expect(getRecord(page, '2027-01-04', 1)).toContainText(
    /Episodes 24–26 and 23 more.*Rewatch.*Finished/,
  );
});

test('one episode of a record moves without the others and without the finish', async ({ page }) => {
  await openLibrary(page, '/history');
  await getButton(getRecord(page, '2027-01-04', 1), /^Change date/).tap();
  await page.getByRole('radio', { name: 'Ep. 24' }).tap();
  await expectAccessible(page);
  await saveScreenshots(page, 'history-episode');
  await getButton(page, /^The day before/).tap();
  await expect(getRecord(page, '2027-01-03', 1)).toContainText('Episode 24');
  await expect(getRecord(page, '2027-01-04', 1)).toContainText(/Episodes 25–26.*Finished/);
});

test('the date sheet shows its error on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLibrary(page, '/history');
  await getButton(getRecord(page, '2027-01-04', 1), /^Change date/).tap();
  await getButton(page, 'Save').tap();
  await expect(page.getByText(en.entry.date.errors.year)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Year' })).toBeInViewport({ ratio: 0.9 });
});

test('route parameters filter the history, and an invalid one is reported', async ({ page }) => {
  await openLibrary(page, '/history?from=2027-01-01&to=2027-03-31&weekday=0');
  await expect(page.getByTestId(/^history-record-/)).toHaveText([/カウボーイビバップ/]);
  await saveScreenshots(page, 'history-filtered');
  await getButton(page, 'Show all').tap();
  await expect(page.getByTestId(/^history-record-/)).toHaveCount(3);
  await page.goto('/history?from=2027-02-30');
  await expect(page.getByRole('alert')).toContainText(en.history.empty.invalidFilter);
});

test('a history of several pages scrolls to its first day with few mounted rows', async ({ page }) => {
  await seedLibrary(page, createDatedLibrary(150));
  await page.goto('/history');
  await expect(page.getByTestId('history-total-episodes')).toHaveText('1,500');
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getRecord(page, '2016-01-01', 1)).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId(/^history-record-/).count()).toBeLessThan(60);
});

test('finishing takes a score and the sequel, asks again after "Not yet", and offers today', async ({
  page,
}) => {
  await openLibrary(page, `/anime/${FRIEREN_ID}`, {
    watchedEpisodes: 27,
    completedAt: '2026-01-15T12:00:00.000Z',
  });
  await getButton(page, en.detail.editEntry).tap();
  await expect(getButton(page, 'Earlier finish date: Jan 15, 2026')).toBeVisible();
  await getButton(page.getByTestId('entry-sheet'), 'One episode more').tap();
  await getButton(page, 'Not yet').tap();
  await getButton(page, 'One episode more').tap();
  await getButton(page, /^Add the sequel/).tap();
  await page.getByRole('radio', { name: 'Score 9' }).tap();
  await expectAccessible(page);
  await saveScreenshots(page, 'finish-prompt');
  await getButton(page, 'Mark completed').tap();
  await expect(page.getByTestId('undo-toast')).toContainText('28/28, finished Jan 15, 2026');
  await saveScreenshots(page, 'finish-toast');
  await getButton(page, 'Use today').tap();
  await expect
    .poll(() => readStoredEntries(page))
    .toMatchObject({
      [FRIEREN_ID]: { status: 'completed', userScore: 9, completedAt: '2027-01-08T00:00:00.000Z' },
      [SEQUEL_ID]: { status: 'want' },
    });
});

test('the prompt sends nothing about the finished title until the viewer looks for a sequel', async ({
  page,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const listRevealingUrls = () =>
    requestedUrls.filter((url) => url.includes('/detail/') || url.includes(`/${SEQUEL_ID}`));
  await openLibrary(page, '/', { watchedEpisodes: 27 });
  await getButton(page, /^\+1 episode/).tap();
  await page.getByRole('radio', { name: 'Score 9' }).tap();
  await expect(getButton(page, 'Look for a sequel')).toBeVisible();
  expect(listRevealingUrls()).toEqual([]);
  await getButton(page, 'Look for a sequel').tap();
  await expect(page.getByTestId(`sequel-offer-${SEQUEL_ID}`)).toBeVisible();
  expect(listRevealingUrls()).toEqual([expect.stringContaining(`/detail/${FRIEREN_ID}`)]);
});

test('a rewatch has its own progress and dates, and leaves the first viewing unchanged', async ({ page }) => {
  await openLibrary(page, `/anime/${FRIEREN_ID}`, { status: 'favourite' });
  const progress = page.getByRole('textbox', { name: 'Episodes watched' });
  await expect(progress).toHaveValue('28');
  await getButton(page, 'Watch again').tap();
  await getButton(page, 'One episode more').tap();
  await expect(progress).toHaveValue('1');
  await expect(page.getByTestId('detail-episode-1')).toContainText('Watched Jan 8');
  await getButton(page, 'Stop the rewatch').tap();
  await getButton(page, 'Watch again').tap();
  await getButton(page, 'Finish the rewatch').tap();
  await expect(page.getByTestId('undo-toast')).toContainText('28/28, finished Jan 8');

  await getButton(page, 'Viewings: Rewatched once').tap();
  await getButton(page, 'One rewatch less').tap();
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'One rewatch more').tap();
  await getButton(page, 'Viewing 3: Jan 8, 2027').tap();
  await getButton(page, /^Yesterday/).tap();
  await expect
    .poll(() => readEntry(page))
    .toMatchObject({
      status: 'favourite',
      completedAt: null,
      rewatches: [
        { state: 'finished' },
        { state: 'abandoned', watchedEpisodes: 1 },
        { state: 'finished', finishedOn: '2027-01-07' },
      ],
    });
});

test('a typed year stays a year, and one before the premiere needs confirmation', async ({ page }) => {
  await openLibrary(page, `/anime/${FRIEREN_ID}`);
  await getButton(page, /^Viewings/).tap();
  await getButton(page, 'Start date: Dec 30, 2026').tap();
  await page.getByRole('textbox', { name: 'Year' }).fill('1923');
  await getButton(page, 'Save').tap();
  await getButton(page.getByRole('dialog', { name: 'Before it aired?' }), 'Cancel').tap();
  await page.getByRole('textbox', { name: 'Year' }).fill('2023');
  await getButton(page, 'Save').tap();
  await expect.poll(() => readEntry(page)).toMatchObject({ startedOn: '2023' });
});

test('a note is saved during kana composition, and text above the limit is not dropped silently', async ({
  page,
}) => {
  await openLibrary(page, `/anime/${FRIEREN_ID}`);
  await getButton(page, 'Note').tap();
  const input = page.getByRole('textbox', { name: 'Note' });
  await expect(input).toBeFocused();
  const session = await page.context().newCDPSession(page);
  for (const text of ['か', 'かみ', 'かみかい']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect.poll(() => readEntry(page)).toMatchObject({ note: text });
  }
  await session.send('Input.insertText', { text: '神回' });
  await expect.poll(() => readEntry(page)).toMatchObject({ note: '神回' });

  await input.fill('あ'.repeat(10_005));
  await expect(page.getByRole('alert')).toContainText('Remove 5 to save');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Discard').tap();
  await page.reload();
  await expect(getButton(page, 'Note: 神回')).toBeVisible();
});

test('tags are suggested in any kana form, and typed text is added on close', async ({ page }) => {
  await openLibrary(page, `/anime/${FRIEREN_ID}`);
  await getButton(page, 'Tags').tap();
  const input = page.getByRole('textbox', { name: 'Add a tag' });
  await input.fill('じゃ');
  await getButton(page, /^Add tag/).tap();
  await input.fill('ｓｆ、<b>泣ける</b>');
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Tags: ジャズ · SF · <b>泣ける</b>')).toBeVisible();
});

for (const [locale, { entry, detail }] of [
  ['en-US', en],
  ['ja-JP', ja],
] as const)
  test.describe(locale, () => {
    test.use({ locale });
    test('History and the sheets of an entry are accessible', async ({ page }) => {
      async function checkScreen(name: string) {
        await saveScreenshots(page, `${name}-${locale}`);
        await expectAccessible(page);
      }
      await openLibrary(page, '/history', {
        status: 'favourite',
        completedAt: '2027-01-08T12:00:00.000Z',
        userScore: 9,
        note: '第10話の演出が忘れられない。次は家族といっしょに、最初から観直したい。',
        tags: ['泣ける', 'with family'],
        rewatches: [
          { state: 'finished', watchedEpisodes: 28 },
          { state: 'active', watchedEpisodes: 2, watchLog: [['2027-01-08', 1, 2]] },
        ],
      });
      await expect(getRecord(page, '2027-01-04', 1)).toBeVisible();
      await checkScreen('history');
      await getRecord(page, '2027-01-04', 1).getByRole('button').last().tap();
      await checkScreen('history-date');
      await page.goto(`/anime/${FRIEREN_ID}`);
      await expect(page.getByTestId('detail-episode-2')).toBeAttached();
      await checkScreen('rewatch-detail');
      await getButton(page, detail.editEntry).tap();
      await checkScreen('rewatch-sheet');
      for (const name of ['viewings', 'note', 'tags'] as const) {
        await getButton(page.getByTestId('entry-sheet'), `${entry[name].label}:`).tap();
        await checkScreen(`entry-${name}`);
        await page.keyboard.press('Escape');
      }
    });
  });
