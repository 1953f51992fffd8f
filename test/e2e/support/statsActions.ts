import type { Page } from '@playwright/test';

import { createCompletionFields, type PartialDate } from '@mitacho/core/library/completionDate';

import { expect, getButton } from '.';
import { seedLibrary } from './seedLibrary';
import { buildEntry } from '../../fakes/builders';

export const FRIEREN_ID = 52991;
export const ATTACK_ON_TITAN_ID = 16498;
export const STEINS_GATE_ID = 9253;

const buildFinishedEntry = (animeId: number, watchedEpisodes: number, userScore: number, date: PartialDate) =>
  buildEntry(animeId, { status: 'completed', watchedEpisodes, userScore, ...createCompletionFields(date) });

/** Seeds no metadata, so the app has to fetch it. */
export async function openStats(page: Page): Promise<void> {
  const entries = [
    buildFinishedEntry(FRIEREN_ID, 28, 10, { year: 2024, month: 3, day: 22 }),
    buildFinishedEntry(ATTACK_ON_TITAN_ID, 25, 8, { year: 2024, month: 3, day: 4 }),
    buildFinishedEntry(STEINS_GATE_ID, 24, 9, { year: 2023 }),
  ];
  await seedLibrary(page, { entries });
  await page.goto('/stats');
  await expect(getButton(page, /^Fantasy, 1 title/)).toBeVisible();
}

export const selectView = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).tap();
