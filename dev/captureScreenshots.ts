import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { colors } from '@/theme/colors';

import { getPorts, PORT_OFFSETS } from './stack/addresses';
import { getChromiumOptions } from './stack/getChromiumOptions';
import { REPOSITORY_ROOT } from './stack/paths';
import { readPortOffset } from './stack/readPortOffset';
import { runScript } from '../functions/scriptSupport';

const VIEWPORT = { width: 390, height: 844 };
const GAP_PIXELS = 24;
/** Covers load and charts animate within this time. */
const SETTLE_DELAY_MS = 4_000;

async function captureScreens(
  page: Page,
  { backup, common, detail, schedule }: typeof en | typeof ja,
): Promise<Buffer[]> {
  const clickButton = (name: string) => page.getByRole('button', { name }).first().click();
  const isEnglish = backup === en.backup;
  await page.goto('/settings');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(backup.import.json)]);
  await chooser.setFiles(join(__dirname, 'sample-library.json'));
  await page.getByTestId('import-confirm').click();
  if (isEnglish) await clickButton(backup.titleLanguageOffer.en);
  await clickButton(common.actions.dismiss);
  // Library's banner shows the title list's download as a percentage.
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.getByText(/\d+%$/).first().waitFor({ state: 'hidden' });

  const screenshots: Buffer[] = [];
  async function captureScreen(...testIds: string[]) {
    for (const testId of testIds) await page.getByTestId(testId).click();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    screenshots.push(await page.screenshot());
  }
  await captureScreen('library-segment-watching');
  await captureScreen('tab-stats');
  await page.getByTestId('tab-schedule').click();
  await clickButton(schedule.regionPrompt.choose);
  await page.getByRole('dialog').getByText(schedule.channelGroup.kanto).click();
  await captureScreen('schedule-day-4');
  await captureScreen('tab-search');
  // A title outside the library has no entry controls, so its synopsis is in view.
  await page.getByTestId('search-input').fill('きめつ');
  await page.getByTestId('search-result-38000').click();
  if (isEnglish) await clickButton(detail.synopsis.showEnglish);
  await captureScreen();
  return screenshots;
}

// Writes the pictures of the README and the user guide from a running `npm run dev`.
runScript(async () => {
  const baseURL = `http://localhost:${getPorts(readPortOffset(PORT_OFFSETS.dev)).app}`;
  const browser = await chromium.launch(getChromiumOptions());
  try {
    for (const [locale, messages] of Object.entries({ en, ja })) {
      const page = await browser.newPage({
        baseURL,
        locale,
        timezoneId: 'Asia/Tokyo',
        viewport: VIEWPORT,
        deviceScaleFactor: 1.5,
      });
      const screenshots = await captureScreens(page, messages);
      await sharp(screenshots, {
        join: { across: screenshots.length, shim: GAP_PIXELS, background: colors.border },
      })
        .webp({ quality: 88 })
        .toFile(join(REPOSITORY_ROOT, `docs/screens-${locale}.webp`));
    }
  } finally {
    await browser.close();
  }
});
