import express from 'express';

import { DAY_MS } from '@mitacho/core/duration';
import { WEEK_MS } from '@mitacho/core/schedule/broadcastTime';

import { createSyoboiRouter } from '../../../dev/fake-providers/broadcast/createSyoboiRouter';
import { loadSampleData } from '../../../dev/fake-providers/samples/loadSampleData';
import { createSyoboiProvider } from '../../../functions/src/providers/syoboi/createSyoboiProvider';
import { startHttpServer } from '../../fakes/startHttpServer';

test('the fake calendar selects slots and titles by LastUpdate, and gives each slot its own PID', async () => {
  const server = await startHttpServer(express().use(createSyoboiRouter(loadSampleData(Date.now()))));
  const { getChangedTitleIds, getProgramChanges } = createSyoboiProvider({
    async requestText({ path, query }) {
      const searchParams = new URLSearchParams(query as Record<string, string>);
      return (await fetch(`${server.url}${path}?${searchParams.toString()}`)).text();
    },
  });
  async function listChangedIds(ageMs: number) {
    const sinceMs = Date.now() - ageMs;
    return {
      programIds: (await getProgramChanges(sinceMs))!.programIds,
      titleIds: await getChangedTitleIds(sinceMs),
    };
  }

  try {
    expect(await listChangedIds(-DAY_MS)).toEqual({ programIds: [], titleIds: [] });
    const recentChanges = await listChangedIds(3 * DAY_MS);
    const weekChanges = await listChangedIds(WEEK_MS);
    for (const key of ['programIds', 'titleIds'] as const) {
      expect(recentChanges[key].length).toBeGreaterThan(0);
      expect(recentChanges[key].length).toBeLessThan(weekChanges[key].length);
      expect(weekChanges[key]).toEqual(expect.arrayContaining(recentChanges[key]));
      expect(new Set(weekChanges[key]).size).toBe(weekChanges[key].length);
    }
  } finally {
    await server.close();
  }
});
