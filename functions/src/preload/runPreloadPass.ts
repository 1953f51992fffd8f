import { z } from 'zod';

import { DAY_MS } from '@mitacho/core/duration';
import { animeIdSchema } from '@mitacho/core/primitives';

import type { ProviderCache } from '../cache/ProviderCache';
import { FULL_TITLE_BATCH_SIZE } from '../catalogue/createBatchLoader';
import { logInfo, logWarning } from '../logger';

/** More consecutive failures than this mean an outage, which further requests would not help. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

const checkpointSchema = z.object({ startedAtMs: z.number(), pendingIds: z.array(animeIdSchema) });

export type PreloadPassName = 'details' | 'previews';

export const getCheckpointLookup = (name: PreloadPassName) => ({
  key: `preload-${name}`,
  schema: checkpointSchema,
});

interface PreloadPass {
  name: PreloadPassName;
  /** The titles of a new pass, in order. */
  animeIds: number[];
  /** Returns the function that loads one title of `batchIds`, and resolves with whether it is complete. */
  createTitleLoader: (batchIds: number[]) => (animeId: number) => Promise<boolean>;
}

/**
 * Continues the stored pass until `signal` aborts. A new pass starts once the previous one has ended and is a
 * day old. A title that fails waits for the next pass.
 */
export async function runPreloadPass(
  cache: ProviderCache,
  pass: PreloadPass,
  signal: AbortSignal,
): Promise<void> {
  const lookup = getCheckpointLookup(pass.name);
  const checkpoint = (await cache.getStored(lookup))?.value;
  const isCurrent =
    checkpoint && (checkpoint.pendingIds.length > 0 || Date.now() - checkpoint.startedAtMs < DAY_MS);
  const { startedAtMs, pendingIds } = isCurrent
    ? checkpoint
    : { startedAtMs: Date.now(), pendingIds: pass.animeIds };
  let titleCount = 0;
  let consecutiveFailureCount = 0;
  const canContinue = () => !signal.aborted && consecutiveFailureCount <= MAX_CONSECUTIVE_FAILURE_COUNT;

  while (titleCount < pendingIds.length && canContinue()) {
    const batchIds = pendingIds.slice(titleCount, titleCount + FULL_TITLE_BATCH_SIZE);
    const loadTitle = pass.createTitleLoader(batchIds);
    for (const animeId of batchIds) {
      if (!canContinue()) break;
      const isComplete = await loadTitle(animeId).catch((error: unknown) =>
        logWarning('Title preload failed', error),
      );
      consecutiveFailureCount = isComplete ? 0 : consecutiveFailureCount + 1;
      titleCount += 1;
    }
    await cache.setValue(lookup.key, { startedAtMs, pendingIds: pendingIds.slice(titleCount) });
  }
  if (titleCount > 0)
    logInfo('Titles preloaded', { titleCount, pendingTitleCount: pendingIds.length - titleCount });
}
