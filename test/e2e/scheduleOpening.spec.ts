import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { formatTimestamp } from '@mitacho/core/primitives';
import type { ScheduleSlot } from '@mitacho/core/schedule/schedule';

import { expect, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildSlot, parseJapanTime } from '../fakes/scheduleBuilders';

/** A ten-minute programme every 20 minutes, from 10:00 to 23:40. */
const SLOTS = range(42).map((index) =>
  buildSlot(`2027-01-09 ${10 + Math.floor(index / 3)}:${2 * (index % 3)}0`, {
    animeId: 1 + index,
    durationMinutes: 10,
  }),
);

/** Every fourth title wraps on a phone, so each measured row changes the estimated height of the others. */
const UNEVEN_SLOTS = SLOTS.map((slot, index) =>
  index % 4 === 1 ? { ...slot, title: slot.title.repeat(10), episodeNumber: 9 } : slot,
);

async function openApp(page: Page, time: string, slots: ScheduleSlot[]) {
  const nowMs = parseJapanTime(`2027-01-09 ${time}`);
  await seedLibrary(page, {
    preferences: { scheduleCache: { slots, fetchedAt: formatTimestamp(nowMs) } },
  });
  await page.clock.setSystemTime(nowMs);
  await page.goto('/');
}

async function openSchedule(page: Page, time: string) {
  await openApp(page, time, SLOTS);
  await page.getByTestId('tab-schedule').tap();
}

/** Collects the distinct distances of the now marker from the top of its list, over all painted frames. */
function recordMarkerOffsets(page: Page) {
  return page.evaluateHandle(() => {
    const offsets = new Set<number>();
    // A new observer reports once, after the frame's callbacks and before its paint.
    const observer = new ResizeObserver(() => {
      observer.disconnect();
      requestAnimationFrame(() => observer.observe(document.body));
      const marker = document.querySelector('[data-testid="schedule-divider-now"]');
      const list = marker?.closest('[data-testid^="schedule-list-"]');
      if (list && marker?.checkVisibility({ opacityProperty: true }))
        offsets.add(marker.getBoundingClientRect().top - list.getBoundingClientRect().top);
    });
    observer.observe(document.body);
    return offsets;
  });
}

for (const [time, expectedTimes] of [
  ['09:00', ['10:00', '10:20']],
  ['19:15', ['19:20', '19:40', '20:00']],
  ['23:55', ['23:20', '23:40']],
] as const) {
  test(`a long day opens at the current time, with rows beside the marker, at ${time}`, async ({ page }) => {
    await openSchedule(page, time);
    await expect(page.getByTestId('schedule-divider-now')).toBeInViewport({ ratio: 0.9 });
    for (const expectedTime of expectedTimes)
      await expect(page.getByTestId('schedule-slot').filter({ hasText: expectedTime })).toBeInViewport();
  });
}

for (const time of ['19:15', '23:55']) {
  test(`the marker stays in position while rows of uneven heights are measured, at ${time}`, async ({
    page,
  }) => {
    await openApp(page, time, UNEVEN_SLOTS);
    const offsetsHandle = await recordMarkerOffsets(page);
    await page.getByTestId('tab-schedule').tap();
    // Monday is the last page to mount.
    await page.getByTestId('schedule-list-0').waitFor({ state: 'attached' });
    await expect(page.getByTestId('schedule-divider-now')).toBeInViewport({ ratio: 0.9 });
    const offsets = await offsetsHandle.evaluate((values) => [...values]);
    // FlashList can repeat its very first offset, which is 6 points off, for one frame.
    expect(Math.max(...offsets) - Math.min(...offsets)).toBeLessThan(10);
  });
}

test("rows follow the scroll offset upwards after the day's last programme", async ({ page }) => {
  await openSchedule(page, '23:55');
  await expect(page.getByTestId('schedule-divider-now')).toBeInViewport();
  const distances = await page.getByTestId('schedule-list-5').evaluate(async (list) => {
    const waitForRender = () => new Promise((resolve) => setTimeout(resolve, 300));
    const results = [];
    await waitForRender();
    for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
      const row = [...list.querySelectorAll('[data-testid="schedule-slot"]')].find(
        (element) => Math.abs(element.getBoundingClientRect().top - list.getBoundingClientRect().top) < 150,
      )!;
      const { top } = row.getBoundingClientRect();
      list.scrollTop -= 150;
      await waitForRender();
      results.push(row.getBoundingClientRect().top - top);
    }
    return results;
  });
  for (const distance of distances) expect(distance).toBeCloseTo(150, -1);
});

test('"Go to now" in the week grid shows the last programme of a day that has ended', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openSchedule(page, '23:55');
  await expect(page.getByTestId('schedule-slot').filter({ hasText: '10:00' })).toBeInViewport();
  await page.getByRole('button', { name: 'Go to now' }).tap();
  await expect(page.getByTestId('schedule-slot').filter({ hasText: '23:40' })).toBeInViewport();
});
