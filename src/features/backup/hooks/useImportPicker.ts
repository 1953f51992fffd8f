import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@mitacho/core/backup/parseImportFile';

import { fileTransferModule } from '../fileTransferModule';

async function readPickedFile(pickedFile: PickedFile) {
  try {
    const { ImportDialog, readImportFile } = await fileTransferModule.load();
    return { ImportDialog, result: await readImportFile(pickedFile) };
  } finally {
    pickedFile.release();
  }
}

type PickedImport = Awaited<ReturnType<typeof readPickedFile>>;

export function useImportPicker() {
  const { files } = useServices();
  const [phase, setPhase] = useState<'idle' | 'reading' | 'failed'>('idle');
  const [pickedImport, setPickedImport] = useState<PickedImport | null>(null);

  // On web, an import then works if the connection drops later. A failed download is retried on use.
  useEffect(() => void fileTransferModule.load().catch(() => undefined), []);

  async function pickFile() {
    try {
      // Some browsers never report a cancelled picker, so the row is not busy until a file is chosen.
      const pickedFile = await files.pickFile();
      if (!pickedFile) return;
      setPhase('reading');
      setPickedImport(await readPickedFile(pickedFile));
      setPhase('idle');
    } catch {
      setPhase('failed');
    }
  }

  return {
    pickedImport,
    isReading: phase === 'reading',
    hasFailed: phase === 'failed',
    pickFile,
    closeDialog: () => setPickedImport(null),
  };
}
