import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { type ImportFileResult, type PickedFile, readImportFile } from '@mitacho/core/backup/parseImportFile';

async function readPickedFile(pickedFile: PickedFile) {
  try {
    return await readImportFile(pickedFile);
  } finally {
    pickedFile.release();
  }
}

export function useImportPicker() {
  const { files } = useServices();
  const [phase, setPhase] = useState<'idle' | 'reading' | 'failed'>('idle');
  const [pickedImport, setPickedImport] = useState<ImportFileResult | null>(null);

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
