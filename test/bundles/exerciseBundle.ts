import type { Bundle } from './findBundleViolations';
import type { Device } from './runtime/nativeModules';
import { type AppDriver, runBundle } from './runtime/runBundle';
import { buildBackupJson } from '../fakes/backupBuilders';
import { buildEntry } from '../fakes/builders';

const PAST_TIMESTAMP = '2020-05-15T12:00:00.000Z';
const EXPECTED_COUNTS = { want: 4, watching: 1, completed: 2, favourite: 3 };

/** Five titles are finished, two of them in the current season. */
function buildBackup(): string {
  const now = new Date().toISOString();
  return buildBackupJson([
    buildEntry(1, { status: 'watching', watchedEpisodes: 3 }),
    buildEntry(2, { status: 'completed', watchedEpisodes: 12, completedAt: now }),
    buildEntry(3, { status: 'completed', watchedEpisodes: 24, completedAt: PAST_TIMESTAMP }),
    buildEntry(4, { status: 'favourite', watchedEpisodes: 13, completedAt: now }),
    buildEntry(5, { status: 'favourite', watchedEpisodes: 1, completedAt: PAST_TIMESTAMP }),
    buildEntry(6, { status: 'favourite', watchedEpisodes: 26, completedAt: null }),
    ...[7, 8, 9, 10].map((animeId) => buildEntry(animeId)),
  ]);
}

async function expectImportedLibrary(app: AppDriver): Promise<void> {
  for (const [status, expectedCount] of Object.entries(EXPECTED_COUNTS)) {
    await app.tapView(`library-segment-${status}`);
    await app.expectView('library-entry-count', new RegExp(`^${expectedCount}\\b`));
  }
  await app.tapView('library-segment-watching');
  await app.expectView('library-row-1');
}

/** Launches a fresh install offline, imports a JSON backup, reads the statistics, and relaunches in Japanese. */
export async function exerciseBundle(bundle: Pick<Bundle, 'name' | 'code'>): Promise<void> {
  const device: Device = { languageCode: 'en', storedItems: new Map(), pickedFileText: buildBackup() };

  await runBundle(bundle, device, async (app) => {
    await app.expectView('No titles here yet');
    await app.tapView('Stats');
    await app.expectView('Finish a title to see stats');
    await app.tapView('Library');

    await app.tapView('Settings');
    await app.tapView('Import JSON');
    await app.tapView('import-confirm');
    await app.expectNoView('Import JSON');
    await expectImportedLibrary(app);

    await app.tapView('Stats');
    await app.expectView('stats-all-time-count', /^5$/);
    await app.expectView('stats-season-count', /^2$/);
  });

  await runBundle(bundle, { ...device, languageCode: 'ja' }, async (app) => {
    await app.expectView('library-segment-want', /観たい/);
    await expectImportedLibrary(app);
  });
}
