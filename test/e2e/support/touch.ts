import { setTimeout } from 'node:timers/promises';

import { type BrowserContext, expect, type Locator, type Page } from '@playwright/test';

const MOVE_COUNT = 10;
const FRAME_MS = 16;
const LONG_PRESS_MS = 900;
const REPEATED_TAP_ATTRIBUTE = 'data-repeated-tap';
const DIRECTION_VECTORS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const;

interface Point {
  x: number;
  y: number;
}

async function getBounds(target: Locator) {
  await target.waitFor();
  await expect(target.page().getByTestId('sheet-input-blocker')).toHaveCount(0);
  // This also waits until the element has stopped moving.
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

/** Moves one touch point through `points` with the browser's own touch input, so that native scrolling applies. */
export async function dispatchTouchGesture(page: Page, points: Point[], holdMs = 0): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
    await setTimeout(FRAME_MS);
  }
  await setTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/**
 * Swipes through the center of `target`.
 * @param direction The direction in which the touch point moves: "left" reveals the next page.
 * @param distance In points. The default is 70% of the width or height of `target`.
 */
export async function swipeElement(
  target: Locator,
  direction: keyof typeof DIRECTION_VECTORS,
  distance?: number,
): Promise<void> {
  const { center, width, height } = await getBounds(target);
  const [unitX, unitY] = DIRECTION_VECTORS[direction];
  const length = distance ?? 0.7 * (unitX ? width : height);
  const points = Array.from({ length: MOVE_COUNT + 1 }, (_, index) => {
    const offset = length * (index / MOVE_COUNT - 0.5);
    return { x: center.x + unitX * offset, y: center.y + unitY * offset };
  });
  await dispatchTouchGesture(target.page(), points);
}

export async function longPressElement(target: Locator): Promise<void> {
  const { center } = await getBounds(target);
  await dispatchTouchGesture(target.page(), [center], LONG_PRESS_MS);
}

/**
 * Playwright taps faster than a person, so two taps at one position would count as a double tap. This
 * advances the timestamps of pointer events by a second before each tap, except those of `startTapSeries`.
 */
export async function separateTapTimestamps(context: BrowserContext): Promise<void> {
  await context.addInitScript((attributeName) => {
    let offsetMs = 0;
    addEventListener(
      'pointerdown',
      ({ pointerType }) => {
        if (pointerType === 'touch' && !document.body.hasAttribute(attributeName)) offsetMs += 1_000;
        document.body.removeAttribute(attributeName);
      },
      { capture: true },
    );
    Object.defineProperty(MouseEvent.prototype, 'timeStamp', {
      configurable: true,
      get(this: MouseEvent) {
        return Reflect.get(Event.prototype, 'timeStamp', this) + offsetMs;
      },
    });
  }, REPEATED_TAP_ATTRIBUTE);
}

/**
 * Taps the center of `target`, and returns a function that taps that position again. Its events are stamped
 * exactly `intervalMs` after the previous tap, even if a loaded machine delivers them later.
 */
export async function startTapSeries(target: Locator) {
  const page = target.page();
  const { center } = await getBounds(target);
  const session = await page.context().newCDPSession(page);
  let timeMs = Date.now();

  async function dispatchTap() {
    const timestamp = timeMs / 1_000;
    await Promise.all([
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [center], timestamp }),
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp }),
    ]);
  }

  await dispatchTap();
  return async function repeatTap(intervalMs: number) {
    timeMs += intervalMs;
    await page.evaluate((name) => document.body.setAttribute(name, ''), REPEATED_TAP_ATTRIBUTE);
    await setTimeout(Math.max(0, timeMs - Date.now()));
    await dispatchTap();
  };
}
