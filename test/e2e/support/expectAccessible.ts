import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
  );
}

/** Checks WCAG 2.2 AA with axe. It retries, because text has too little contrast while it fades in. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect
    .poll(() => findViolations(page), { message: 'axe violations', intervals: [500, 2_000, 5_000] })
    .toEqual([]);
}
