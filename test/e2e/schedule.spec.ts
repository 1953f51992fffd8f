import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { formatTimestamp } from '@mitacho/core/primitives';

import { expect, expectAccessible, saveScreenshots, swipeElement, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildAnime } from '../fakes/builders';
import { buildSlot, parseJapanTime } from '../fakes/scheduleBuilders';

const SATURDAY = 5;

const getDayList = (page: Page, weekday: number) => page.getByTestId(`schedule-list-${weekday}`);
const getRows = (page: Page, weekday: number) => getDayList(page, weekday).getByTestId('schedule-slot');
const getSelectedDay = (page: Page) =>
  page.getByTestId(/^schedule-day-/).and(page.getByRole('tab', { selected: true }));

async function openDay(page: Page, weekday: number) {
  await page.goto('/schedule');
  await page.getByTestId(`schedule-day-${weekday}`).click();
  await expect(getRows(page, weekday).first()).toBeVisible();
}

/** Scrolls through a day and returns its times from top to bottom. Recycled rows are not in DOM order. */
function readTimes(page: Page, weekday: number): Promise<string[]> {
  return getDayList(page, weekday).evaluate(async (list) => {
    const timesByRowText = new Map<string, string>();
    for (let offset = 0; offset < list.scrollHeight; offset += list.clientHeight / 2) {
      list.scrollTop = offset;
      await new Promise((resolve) => setTimeout(resolve, 200));
      const viewport = list.getBoundingClientRect();
      const rows = [...list.querySelectorAll('[data-testid="schedule-slot"]')]
        // An icon is a private-use character, and a cover replaces one between two reads of its row.
        .map((row) => ({
          top: row.getBoundingClientRect().top,
          text: row.textContent.replace(/\p{Co}/gu, ''),
        }))
        .filter(({ top }) => top >= viewport.top && top < viewport.bottom)
        .sort((left, right) => left.top - right.top);
      for (const { text } of rows) timesByRowText.set(text, /\d\d:\d\d/.exec(text)?.[0] ?? '');
    }
    return [...timesByRowText.values()];
  });
}

test('Acceptance 8: Schedule order', async ({ page }) => {
  await openDay(page, SATURDAY);
  const times = await readTimes(page, SATURDAY);
  expect(times).toContain('23:00');
  expect(times.indexOf('25:30')).toBeGreaterThan(times.lastIndexOf('23:00'));
  expect(times).toEqual([...times].sort());
});

test('a swipe and the arrow keys change the day', async ({ page }) => {
  await openDay(page, 1);
  await swipeElement(page.getByTestId('schedule-pager'), 'left');
  await expect(getSelectedDay(page)).toContainText('Wed');
  await expect(getDayList(page, 2)).toBeInViewport({ ratio: 0.99 });
  await page.keyboard.press('ArrowRight');
  await expect(getSelectedDay(page)).toContainText('Thu');
  await expect(getDayList(page, 3)).toBeInViewport({ ratio: 0.99 });
});

test('the filter and the week survive a reload, are never sent, and work offline', async ({
  page,
  context,
  consoleErrors,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => {
    const [, path] = request.url().split('/serveApi');
    if (path?.startsWith('/schedule')) requests.push(`${request.method()} ${path}`);
  });
  await openDay(page, SATURDAY);
  await page.getByRole('button', { name: /^Region and channels/ }).click();
  await page.getByRole('radio', { name: 'Kinki' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getDayList(page, SATURDAY)).not.toContainText('TOKYO MX');

  await openDay(page, SATURDAY);
  await expect(page.getByRole('button', { name: 'Region and channels: Kinki' })).toBeVisible();
  expect(requests).toEqual(['GET /schedule']);

  consoleErrors.allowFailedRequests();
  await context.setOffline(true);
  await expect(page.getByText(/^Week of Mon, .+, updated /)).toBeVisible();
  await expect(getRows(page, SATURDAY).first()).toBeVisible();
  await saveScreenshots(page, 'schedule-offline');
});

for (const locale of ['en-US', 'ja-JP']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the list, the channel filter and the empty day are accessible', async ({ page }) => {
      await openDay(page, SATURDAY);
      await getDayList(page, SATURDAY)
        .getByRole('button', { expanded: false })
        .filter({ hasText: /\d more|他\d局/ })
        .first()
        .click();
      await expect(page.getByTestId('schedule-airing').first()).toBeVisible();
      await saveScreenshots(page, `schedule-${locale}`);
      await expectAccessible(page);

      await page.getByRole('button', { name: /^(Region and channels|地域とチャンネル)/ }).click();
      await saveScreenshots(page, `schedule-filter-${locale}`);
      await expectAccessible(page);
      await page.keyboard.press('Escape');

      await page.getByRole('switch').first().click();
      await expect(getDayList(page, SATURDAY)).toContainText(
        /Nothing airs this day|この日の放送はありません/,
      );
      await saveScreenshots(page, `schedule-empty-${locale}`);
      await expectAccessible(page);
    });

    test('a row adds its title without asking for it, and the title gets a reminder switch', async ({
      page,
    }) => {
      await openDay(page, SATURDAY);
      await page.getByRole('switch', { name: /^(Next week|来週)$/ }).click();
      const apiUrls: string[] = [];
      page.on(
        'request',
        (request) => request.url().includes('/serveApi/anime') && apiUrls.push(request.url()),
      );
      const addButtons = getDayList(page, SATURDAY).getByRole('button', { name: /^Add .+ to W|」に追加$/ });
      await addButtons.first().click();
      await addButtons.first().click();
      await page.getByRole('button', { name: /^(Reminders|放送リマインダー)/ }).click();
      await page.getByRole('dialog').getByRole('switch').click();
      await expect(page.getByRole('dialog').getByRole('switch', { checked: true })).toHaveCount(4);
      expect(apiUrls).toEqual([]);
      await expectAccessible(page);

      await page.keyboard.press('Escape');
      await getRows(page, SATURDAY)
        .filter({ hasText: /Watching|観てる/ })
        .first()
        .getByRole('button')
        .first()
        .click();
      await expect(page.getByRole('switch', { name: /^(Remind me|この作品を通知)$/ })).toBeChecked();
      await page.getByTestId('title-channels').scrollIntoViewIfNeeded();
      await expect(page.getByTestId('title-channels')).toContainText(/\d\d:\d\d/);
    });
  });
}

/** Opens a cached schedule at 00:30 on Sunday in Japan. */
async function openSaturdayNight(page: Page) {
  const nowMs = parseJapanTime('2027-01-10 00:30');
  const daytimeSlots = Array.from({ length: 14 }, (_, index) =>
    buildSlot(`2027-01-09 ${10 + index}:00`, { animeId: 10 + index, episodeNumber: 2 }),
  );
  const slots = [
    ...daytimeSlots,
    buildSlot('2027-01-10 00:15', { animeId: 1, episodeNumber: 12, isFinalEpisode: true }),
    buildSlot('2027-01-10 01:30', { animeId: 2, episodeNumber: 1, isFirstEpisode: true }),
    buildSlot('2027-01-17 01:30', { animeId: 2, episodeNumber: 2, episodeTitle: '再会' }),
  ];
  await seedLibrary(page, {
    metadata: [buildAnime(1, { episodesTotal: 24 })],
    preferences: { scheduleCache: { slots, fetchedAt: formatTimestamp(nowMs) } },
  });
  await page.clock.setSystemTime(nowMs);
  await page.goto('/schedule');
}

for (const [timezoneId, expectedLocalTime] of [
  ['America/Los_Angeles', 'Sat 08:30 your time'],
  ['Asia/Tokyo', 'Tonight · '],
  ['Pacific/Auckland', 'Sun 05:30 your time'],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('00:30 on Sunday in Japan opens Saturday at the programme on air', async ({ page }) => {
      await openSaturdayNight(page);
      await expect(getSelectedDay(page)).toHaveAccessibleName('Sat, Jan 9, Today, 16 titles');
      await expect(getRows(page, SATURDAY).filter({ hasText: 'On air' })).toBeInViewport({ ratio: 1 });
      await expect(getRows(page, SATURDAY).filter({ hasText: '25:30' })).toContainText(
        `TOKYO MX${expectedLocalTime}in 1 h番組 2`,
      );
      await saveScreenshots(page, `schedule-${timezoneId.replace('/', '-')}`);
    });
  });
}

test('"Go to now" returns to today, and a slot downloads as a calendar event with an alarm', async ({
  page,
}) => {
  await openSaturdayNight(page);
  const nowMarker = page.getByTestId('schedule-divider-now');
  await expect(nowMarker).toBeInViewport();
  await getDayList(page, SATURDAY).evaluate((list) => (list.scrollTop = 0));
  await page.getByTestId('schedule-day-0').click();
  await page.getByRole('button', { name: 'Go to now' }).click();
  await expect(nowMarker).toBeInViewport();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar: 番組 2, TOKYO MX' }).click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('mitacho-schedule.ics');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/DTSTART:20270109T163000Z.*TRIGGER:-PT10M/s);
});

test('the region is asked for once, beside the list', async ({ page }) => {
  await openDay(page, SATURDAY);
  await page.getByRole('button', { name: 'Set region' }).click();
  await page.getByRole('radio', { name: /^All regions/ }).click();
  await expect(page.getByText('Where do you watch TV?')).toHaveCount(0);
  await openDay(page, SATURDAY);
  await expect(page.getByText('Where do you watch TV?')).toHaveCount(0);
});

test('a row records its episode, and next week shows episode titles', async ({ page }) => {
  await openSaturdayNight(page);
  await page.getByRole('button', { name: 'Add 番組 1 to Watching' }).click();
  await page.getByRole('button', { name: 'Mark 番組 1 as watched up to episode 12' }).click();
  await expect(page.getByRole('button', { name: /^Episode 12 of 番組 1 is watched/ })).toBeVisible();

  await page.getByRole('switch', { name: 'Next week' }).click();
  await expect(getSelectedDay(page)).toHaveText('Sat16');
  await expect(getRows(page, SATURDAY)).toContainText(['番組 2再会Ep. 2']);
});

test('a wide screen shows the week as a grid, whose headers open a day', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/schedule');
  await expect(page.getByTestId('schedule-grid').getByTestId('schedule-slot').first()).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId(`schedule-day-${SATURDAY}`).click();
  await expect(getRows(page, SATURDAY).first()).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Whole week' })).not.toBeChecked();
});
