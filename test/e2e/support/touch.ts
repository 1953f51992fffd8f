import { setTimeout } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

const MOVE_COUNT = 10;
const FRAME_MS = 16;
const LONG_PRESS_MS = 900;
const DIRECTION_VECTORS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const;

interface Point {
  x: number;
  y: number;
}

async function getBounds(target: Locator) {
  // This also waits until the element has stopped moving.
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

/** Moves one finger through `points` with the browser's own touch input, so that native scrolling applies. */
export async function dragFinger(page: Page, points: Point[], holdMs = 0): Promise<void> {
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
 * @param direction The direction in which the finger moves: "left" reveals the next page.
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
  await dragFinger(target.page(), points);
}

export async function longPressElement(target: Locator): Promise<void> {
  const { center } = await getBounds(target);
  await dragFinger(target.page(), [center], LONG_PRESS_MS);
}
