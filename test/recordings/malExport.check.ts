import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { countBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { type ImportFile, parseImportFile } from '@mitacho/core/backup/parseImportFile';
import { isEntryOmission } from '@mitacho/core/backup/tracker/trackerList';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { getActiveRewatch } from '@mitacho/core/library/progress';

import type { RecordingsContext } from './RecordingsCheck';

const SUBDIRECTORY = 'mal-export';

function getSourceStatus({ status, inactiveReason }: LibraryEntry): string {
  return status === 'want' ? 'plan_to_watch' : (inactiveReason ?? status).replace('-', '_');
}

function getFinishDateKind({ completedAt, completedAtPrecision }: LibraryEntry): string {
  if (completedAt === null) return 'unknown';
  return completedAtPrecision === 'day' ? 'full' : 'partial';
}

/** Uses the keys of `expected.json`. */
function computeCounts({ entries, duplicateCount, omissions }: ImportFile) {
  const completedEntries = entries.filter((entry) => entry.status === 'completed');
  const zeroStatusCounts = { watching: 0, completed: 0, on_hold: 0, dropped: 0, plan_to_watch: 0 };
  const zeroDateCounts = { full: 0, partial: 0, unknown: 0 };
  return {
    entry_count: entries.length + duplicateCount + omissions.filter(isEntryOmission).length,
    unique_id_count: entries.length,
    status_counts: { ...zeroStatusCounts, ...countBy(entries, getSourceStatus) },
    watched_episode_sum: sumBy(entries, (entry) => (getActiveRewatch(entry) ?? entry).watchedEpisodes),
    completed_finish_date_counts: { ...zeroDateCounts, ...countBy(completedEntries, getFinishDateKind) },
  };
}

export default function checkMalExports({ directory, readJson, reportCheck }: RecordingsContext) {
  const expectedByFileName = z
    .record(z.string(), z.record(z.string(), z.unknown()))
    .parse(readJson(`${SUBDIRECTORY}/expected.json`));
  for (const [fileName, expectedCounts] of Object.entries(expectedByFileName)) {
    // The bytes are read as they are, so that decompression and decoding are checked too.
    const { file, problem } = parseImportFile(
      readFileSync(join(directory, SUBDIRECTORY, fileName)),
      Date.now(),
    );
    if (!file) {
      reportCheck(fileName, false, JSON.stringify(problem));
      continue;
    }
    for (const [key, value] of Object.entries(computeCounts(file))) {
      reportCheck(
        `${fileName}: ${key}`,
        isDeepStrictEqual(value, expectedCounts[key]),
        JSON.stringify(value),
      );
    }
  }
}
