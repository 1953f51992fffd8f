import type { Locator } from '@playwright/test';
import { range } from 'es-toolkit';

import { expect, getButton, startTapSeries, test } from './support';
import { openApp, readAppState, stubExternalLinks, waitUntilSettled } from './support/doubleTapActions';

// Painting at a phone's pixel density is most of the cost of a frame.
test.use({ deviceScaleFactor: 1 });

test.beforeEach(({ page }) => stubExternalLinks(page));

for (const intervalMs of [120, 300]) {
  test.describe(`with taps ${intervalMs} ms apart`, () => {
    async function doubleTapElement(target: Locator) {
      const repeatTap = await startTapSeries(target);
      await repeatTap(intervalMs);
      return readAppState(target.page());
    }

    test('⋯ only opens the sheet, on every row', async ({ page }) => {
      await openApp(page, '/', range(1, 7));
      await expect(getButton(page, /^Edit/)).toHaveCount(6);
      const initialState = await readAppState(page);
      for (const button of await getButton(page, /^Edit/).all()) {
        expect(await doubleTapElement(button)).toEqual({
          ...initialState,
          dialogs: [expect.stringContaining('テスト作品')],
        });
        await page.keyboard.press('Escape');
        await expect(page.getByTestId('entry-sheet')).toHaveCount(0);
      }
    });

    test('a row only opens Detail', async ({ page, consoleErrors }) => {
      // The sample catalogue lacks these titles.
      consoleErrors.allowFailedRequests();
      await openApp(page, '/', range(1, 7));
      const initialState = await readAppState(page);
      for (const animeId of range(1, 7)) {
        const row = page.getByTestId(`library-row-${animeId}`);
        expect(await doubleTapElement(row)).toEqual({ ...initialState, path: `/anime/${animeId}` });
        await getButton(page, /^Back$/).tap();
      }
    });

    test('Remove does not reach the tab bar under the sheet', async ({ page }) => {
      await openApp(page, '/', [1]);
      await getButton(page, /^Edit/).tap();
      await waitUntilSettled(page);
      expect(await doubleTapElement(getButton(page, 'Remove from library'))).toMatchObject({
        entries: { 1: { deleted: true } },
        path: '/',
      });
    });

    test('+1 counts twice although Undo has covered it', async ({ page }) => {
      await openApp(page, '/', range(1, 5), { inactiveReason: 'on-hold' });
      await expect(getButton(page, /^\+1/)).toHaveCount(4);
      const button = page.getByTestId('library-row-4').getByRole('button', { name: /^\+1/ });
      await waitUntilSettled(page);
      const box = (await button.boundingBox())!;
      const centerY = box.y + box.height / 2;
      await page.setViewportSize({ ...page.viewportSize()!, height: Math.round(centerY) + 100 });

      expect((await doubleTapElement(button)).entries[4]?.watchedEpisodes).toBe(5);
      const undoBox = (await getButton(page, 'Undo').boundingBox())!;
      expect(Math.abs(undoBox.y + undoBox.height / 2 - centerY)).toBeLessThan(undoBox.height / 2);
    });
  });
}

test('a double click toggles once, and two key presses toggle twice', async ({ page }) => {
  await openApp(page, '/', [1]);
  await getButton(page, 'More actions').dblclick();
  await getButton(page, 'Select titles').dblclick();
  const checkbox = page.getByRole('checkbox', { name: /テスト作品/ });
  await checkbox.dblclick();
  await expect(checkbox).toBeChecked();
  await checkbox.press('Enter');
  await expect(checkbox).not.toBeChecked();
  await checkbox.press('Enter');
  await expect(checkbox).toBeChecked();
});

test('a double click whose clicks share a timestamp opens a sheet once', async ({ page }) => {
  await openApp(page, '/', [1]);
  await page.evaluate(() => void Object.defineProperty(MouseEvent.prototype, 'timeStamp', { value: 1 }));
  await getButton(page, 'More actions').dblclick({ delay: 100 });
  await waitUntilSettled(page);
  await expect(getButton(page, 'Select titles')).toBeVisible();
});

test('a second tap does not focus a field that the first has uncovered', async ({ page }) => {
  await openApp(page, '/search', [1]);
  const input = page.getByTestId('search-input');
  await input.fill('frieren');
  await input.blur();
  const repeatTap = await startTapSeries(getButton(page, /^Clear$/));
  await expect(input).toHaveValue('');
  await repeatTap(300);
  await waitUntilSettled(page);
  await expect(input).not.toBeFocused();
  await input.tap();
  await expect(input).toBeFocused();
});
