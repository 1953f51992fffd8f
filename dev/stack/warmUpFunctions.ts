import { range } from 'es-toolkit';

import { searchResponseSchema } from '@mitacho/core/catalogue/catalogueApi';

import type { StackAddresses } from './addresses';
import { getEmulatorLogPath } from './startEmulators';
import { waitUntil } from './waitUntil';

const WARM_WORKER_COUNT = 3;

async function findFirstAnimeId(apiUrl: string): Promise<number | undefined> {
  const response = await fetch(`${apiUrl}/search`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ keyword: 'a' }),
  });
  return searchResponseSchema.parse(await response.json()).results[0]?.animeId;
}

/** Waits for a real search, because the emulator reports readiness even when the functions fail to load. */
export async function warmUpFunctions({ apiUrl, coverUrl, portOffset }: StackAddresses): Promise<void> {
  async function requestSearchAndCover() {
    const animeId = await findFirstAnimeId(apiUrl);
    if (animeId) await (await fetch(`${coverUrl}/${animeId}`)).arrayBuffer();
  }

  await waitUntil(
    // Each overlapping request starts a worker process, a delay that the first screen would otherwise have.
    () => Promise.all(range(WARM_WORKER_COUNT).map(requestSearchAndCover)).then(() => true),
    `the first search (see ${getEmulatorLogPath(portOffset)})`,
  );
  // No scheduled job runs in the emulator. The endpoint loads and stores the week on its first request.
  await (await fetch(`${apiUrl}/schedule`)).arrayBuffer();
}
