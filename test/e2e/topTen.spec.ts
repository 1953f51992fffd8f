import { range } from 'es-toolkit';
import sharp from 'sharp';

import { dispatchTouchGesture, expect, expectAccessible, getButton, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';

test('the Top 10 is chosen, reordered by buttons and by drag, and saved as an image', async ({ page }) => {
  const animeIds = range(11, 22);
  await seedLibrary(page, {
    entries: animeIds.map((animeId) => buildEntry(animeId, { status: 'favourite' })),
    metadata: animeIds.map((animeId) => buildAnime(animeId)),
  });
  await page.goto('/');
  await getButton(page, 'My Top 10').tap();
  await getButton(page, 'Choose titles').tap();
  for (const animeId of animeIds.slice(0, 10))
    await page.getByRole('checkbox', { name: `テスト作品 ${animeId}` }).tap();
  await expect(page.getByRole('checkbox', { name: 'テスト作品 21' })).toBeDisabled();
  await getButton(page, 'Done').tap();

  await getButton(page, 'Move テスト作品 12 up').tap();
  const expectOrder = (leadingIds: number[]) =>
    expect(page.getByRole('listitem')).toContainText(
      [...leadingIds, ...range(15, 21)].map((animeId) => `テスト作品 ${animeId}`),
    );
  await expectOrder([12, 11, 13, 14]);
  const [fromBox, toBox] = await Promise.all(
    [14, 12].map((animeId) => page.getByTestId(`top-ten-handle-${animeId}`).boundingBox()),
  );
  if (!fromBox || !toBox) throw new Error('The drag handles are not visible');
  await dispatchTouchGesture(
    page,
    range(11).map((step) => ({ x: fromBox.x + 30, y: fromBox.y + 30 + ((toBox.y - fromBox.y) * step) / 10 })),
  );
  await expectOrder([14, 12, 11, 13]);
  expect(await page.getByTestId('top-ten-handle-14').boundingBox()).toEqual(toBox);
  await expectAccessible(page);

  await getButton(page, 'Share as image').tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download image').tap(),
  ]);
  expect(download.suggestedFilename()).toBe('mitacho-top-10.png');
  const { data, info } = await sharp(await download.path())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  // 412 by 515 points, the whole size nearest to 1080 by 1350 pixels at this device's pixel ratio of 2.625.
  expect(info).toMatchObject({ width: 1081, height: 1351 });
  expect(Math.max(...data.subarray(-info.channels)), 'the bottom right pixel is dark').toBeLessThan(100);

  await page.goto('/');
  await expect(getButton(page.getByTestId('library-top-ten'), 'No. 1: テスト作品 14')).toBeInViewport();
});
