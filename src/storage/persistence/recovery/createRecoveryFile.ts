import type { OutputFile } from '@/services/files';
import { createBackupFile } from '@mitacho/core/backup/backupFile';

import type { SalvagedLibrary } from './salvageLibrary';

/** The file holds `storedItems` unchanged, and is also a backup of the salvaged entries. */
export function createRecoveryFile({ storedItems, entries }: SalvagedLibrary, nowMs: number): OutputFile {
  const backupFile = createBackupFile(
    Object.values(entries).filter((entry) => !entry.deleted),
    nowMs,
  );
  return {
    name: 'mitacho-recovery.json',
    mimeType: 'application/json',
    contents: JSON.stringify({ ...backupFile, storedItems }),
  };
}
