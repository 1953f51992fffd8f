import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  'button, input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
const MIN_TARGET_SIZE = 44;

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ offsetWidth, offsetHeight, outerHTML }) =>
              `${offsetWidth}×${offsetHeight} target: ${outerHTML.slice(0, 150)}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
    )
    .concat(await findSmallTargets(page));
}

/** Checks WCAG 2.2 AA with axe, and target sizes. It retries, because text has too little contrast while it fades in. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect
    .poll(() => findViolations(page), { message: 'Accessibility violations', intervals: [500, 2_000, 5_000] })
    .toEqual([]);
}
