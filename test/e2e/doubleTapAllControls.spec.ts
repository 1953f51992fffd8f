import type { Locator, Page } from '@playwright/test';
import { intersection, isEqual, partition, pull, sumBy } from 'es-toolkit';

import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { expect, getButton, startTapSeries, test } from './support';
import {
  listDialogs,
  openApp,
  readAppState,
  stubExternalLinks,
  waitUntilSettled,
} from './support/doubleTapActions';

const FRIEREN_ID = 52991;
const STEPPER_NAME_PATTERN = /^(\+1|One episode)/;
const TAB_KEY_PATTERN = /^\W*(Library|Search|Schedule|Stats) #0$/;
const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"]:not([aria-disabled="true"])`)
  .join();

// Painting at a phone's pixel density is most of the cost of a frame.
test.use({ deviceScaleFactor: 1 });

test.beforeEach(({ page }) => stubExternalLinks(page));

type AppState = Awaited<ReturnType<typeof readAppState>>;

const countEpisodes = ({ entries }: AppState) =>
  sumBy(Object.values(entries), (entry) => entry.watchedEpisodes);

/** Expects that a second tap repeats the step of a stepper, and changes nothing after any other control. */
async function expectSafeDoubleTap(control: Locator, name: string, intervalMs: number) {
  const page = control.page();
  const initialState = STEPPER_NAME_PATTERN.test(name) && (await readAppState(page));
  const repeatTap = await startTapSeries(control);
  const singleTapState = await readAppState(page);
  await repeatTap(intervalMs);
  const doubleTapState = await readAppState(page);
  if (initialState) {
    expect(Math.abs(countEpisodes(doubleTapState) - countEpisodes(initialState)), name).toBe(2);
  } else {
    expect(doubleTapState, name).toEqual(singleTapState);
  }
}

/** Numbers the controls whose center can be tapped without scrolling, and returns a unique key for each. */
function indexControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements) => {
    const names: string[] = [];
    for (const element of elements) {
      delete element.dataset.controlIndex;
      const { x, y, width, height } = element.getBoundingClientRect();
      if (!element.contains(document.elementFromPoint(x + width / 2, y + height / 2))) continue;
      element.dataset.controlIndex = String(names.length);
      // A broadcast's countdown can change during the test.
      names.push((element.ariaLabel ?? element.textContent).replace(/in( \d+ (h|min))+/, ''));
    }
    return names.map(
      (name, index) => `${name} #${names.slice(0, index).filter((other) => other === name).length}`,
    );
  });
}

interface SweptScreen {
  title: string;
  path?: string;
  readyTestId?: string;
  overrides?: Partial<LibraryEntry>;
  keyword?: string;
  /** The names of the buttons that open the sheet, in order. */
  openerNames?: RegExp[];
  minControlCount?: number;
}

const tags = ['cozy'];
const watchLog: LibraryEntry['watchLog'] = [['2026-01-15', 2, 3]];

const SCREENS: SweptScreen[] = [
  { title: 'Library', readyTestId: `library-row-${FRIEREN_ID}` },
  { title: 'Detail', path: `/anime/${FRIEREN_ID}`, readyTestId: 'detail-episode-3' },
  { title: 'Search', path: '/search', readyTestId: 'search-popular-allTime' },
  {
    title: 'search results',
    path: '/search',
    keyword: 'frieren',
    readyTestId: `search-result-${FRIEREN_ID}`,
  },
  { title: 'Schedule', path: '/schedule', readyTestId: 'schedule-slot' },
  { title: 'Stats', path: '/stats', readyTestId: 'stats-all-time-count', overrides: { status: 'completed' } },
  { title: 'Settings', path: '/settings', readyTestId: 'storage-mode-cloud' },
  {
    title: 'History',
    path: '/history',
    readyTestId: 'history-total-days',
    overrides: { watchLog },
    minControlCount: 3,
  },
  { title: "Library's menu", openerNames: [/^More actions/] },
  { title: 'the entry sheet', openerNames: [/^Edit/] },
  { title: 'the completion prompt', openerNames: [/^\+1/], overrides: { watchedEpisodes: 12 } },
  { title: 'the viewings sheet', openerNames: [/^Edit/, /^Viewings/], minControlCount: 2 },
  { title: 'the note sheet', openerNames: [/^Edit/, /^Note/], minControlCount: 2 },
  { title: 'the tag sheet', openerNames: [/^Edit/, /^Tags/], overrides: { tags }, minControlCount: 3 },
  {
    title: 'the tag dialog',
    openerNames: [/^More actions/, /^Rename or/, /^cozy/],
    overrides: { tags },
    minControlCount: 3,
  },
  {
    title: 'the removal dialog',
    openerNames: [/^More actions/, /^Select titles/, /^Select all/, /^Remove/],
    minControlCount: 3,
  },
  { title: 'the date sheet', path: '/history', openerNames: [/^Change date/], overrides: { watchLog } },
  { title: 'the Top 10 picker', path: '/top-10', openerNames: [/^Choose titles/], minControlCount: 3 },
];

test.describe('a double tap equals one tap, or two on a stepper, on each control of', () => {
  // The second tap waits for the result of the first, so an animation would only add time.
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  for (const {
    title,
    path = '/',
    readyTestId,
    overrides,
    keyword,
    openerNames = [],
    minControlCount = 5,
  } of SCREENS) {
    test(title, async ({ page }) => {
      const isAtPath = () => new URL(page.url()).pathname === path;

      async function loadScreen() {
        await openApp(page, path, [FRIEREN_ID], overrides);
        if (keyword) await page.getByTestId('search-input').fill(keyword);
        for (const name of openerNames) await getButton(page, name).tap();
        await expect(
          readyTestId ? page.getByTestId(readyTestId).first() : page.getByRole('dialog'),
        ).toBeAttached();
        await waitUntilSettled(page);
      }

      await loadScreen();
      // The tab bar is the same on every tab.
      const controlKeys = (await indexControls(page)).filter(
        (key) => title === 'Library' || !TAB_KEY_PATTERN.test(key),
      );
      expect((await indexControls(page)).length).toBeGreaterThanOrEqual(minControlCount);
      const initialState = await readAppState(page);
      const hasInitialDialogs = async () => isEqual(await listDialogs(page), initialState.dialogs);

      /** Returns to the screen without the cost of a page load. Returns false if that is impossible. */
      async function restoreScreen() {
        if (isAtPath() && (await hasInitialDialogs())) return true;
        for (let dialogCount = (await listDialogs(page)).length; dialogCount > 0; dialogCount -= 1) {
          await page.keyboard.press('Escape');
          await waitUntilSettled(page);
          if (await hasInitialDialogs()) break;
        }
        if (!isAtPath()) {
          await page.goBack();
          await waitUntilSettled(page);
        }
        if (!isAtPath()) return false;
        if (await hasInitialDialogs()) return true;
        for (const name of openerNames) {
          if (!(await indexControls(page)).some((key) => name.test(key))) return false;
          await getButton(page, name).first().tap();
          await waitUntilSettled(page);
        }
        return hasInitialDialogs();
      }

      // Steppers need the initial progress. Going upwards leaves the controls that replace the content to the end.
      const pendingKeys = partition([...controlKeys].reverse(), (key) =>
        STEPPER_NAME_PATTERN.test(key),
      ).flat();
      while (pendingKeys.length > 0) {
        let currentKeys = (await restoreScreen()) ? await indexControls(page) : [];
        if (intersection(pendingKeys, currentKeys).length === 0) {
          await loadScreen();
          currentKeys = await indexControls(page);
        }
        const [key] = intersection(pendingKeys, currentKeys);
        if (!key) throw new Error(`Controls are missing after a page load: ${pendingKeys.join(', ')}`);
        pull(pendingKeys, [key]);
        const control = page.locator(`[data-control-index="${currentKeys.indexOf(key)}"]`);
        await expectSafeDoubleTap(control, key, pendingKeys.length % 2 ? 120 : 300);
      }
    });
  }
});
