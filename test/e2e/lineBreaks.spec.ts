import type { Locator } from '@playwright/test';

import { ja } from '@/i18n/ja';

import { expect, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';

test.use({ locale: 'ja-JP' });

/** Lays `target` out at each width from 140 to 320 points, and returns the distinct results with "/" at each line break. */
function listLineLayouts(target: Locator): Promise<string[]> {
  return target.evaluate((element) => {
    const layouts = new Set<string>();
    const range = document.createRange();
    for (let width = 140; width <= 320; width += 1) {
      element.style.minWidth = element.style.maxWidth = `${width}px`;
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      let layout = '';
      let lineMiddle = Infinity;
      while (walker.nextNode()) {
        for (let offset = 0; offset < (walker.currentNode as Text).length; offset += 1) {
          range.setStart(walker.currentNode, offset);
          range.setEnd(walker.currentNode, offset + 1);
          const { top, height } = range.getBoundingClientRect();
          layout += (top > lineMiddle ? '/' : '') + range.toString();
          lineMiddle = top + height / 2;
        }
      }
      layouts.add(layout);
    }
    return [...layouts];
  });
}

test('a title keeps its counters whole, and can be found as plain text', async ({ page }) => {
  const titleJa = '葬送のフリーレン 第2期 総集編 全28話 第12話まで';
  await seedLibrary(page, { entries: [buildEntry(1)], metadata: [buildAnime(1, { titleJa })] });
  await page.goto('/');
  const title = page.getByText(titleJa, { exact: true });
  const layouts = await listLineLayouts(title);

  expect(layouts.length).toBeGreaterThan(2);
  expect(layouts.filter((layout) => !/第2期.*28話.*第12話/.test(layout))).toEqual([]);
  expect(await title.textContent()).toBe(titleJa);
});

test('a message breaks only between phrases', async ({ page }) => {
  await page.goto('/');
  const layouts = await listLineLayouts(page.getByText(ja.library.firstRun.promise));

  expect(layouts.length).toBeGreaterThan(1);
  for (const layout of layouts) expect(layout).toMatch(/^登録不要。\/?広告も\/?追跡も\/?ありません。$/);
});

test('a phrase that is wider than its row leaves the buttons in place', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seedLibrary(page, {
    entries: [buildEntry(1, { status: 'favourite', topRank: 1 })],
    metadata: [buildAnime(1, { titleJa: 'アイドルマスターシンデレラガールズ' })],
  });
  await page.goto('/top-10');
  await expect(page.getByRole('listitem').getByRole('button').last()).toBeInViewport({ ratio: 1 });
});
