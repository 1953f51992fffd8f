import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shareLibraryFile } from '@/store/backup/shareLibraryFile';
import { selectEntries } from '@/store/library/librarySelectors';
import type { LibraryFileFormat } from '@mitacho/core/backup/planImport';

import { useAppDispatch, useAppSelector } from './useStore';

export function useLibraryExport() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canExport = useAppSelector((state) => selectEntries(state).length > 0);
  const [phase, setPhase] = useState<'idle' | 'exporting' | 'failed'>('idle');

  /** Resolves to false on failure, and never rejects. */
  async function exportLibrary(format: LibraryFileFormat): Promise<boolean> {
    setPhase('exporting');
    try {
      await dispatch(shareLibraryFile(format, t));
      setPhase('idle');
      return true;
    } catch {
      setPhase('failed');
      return false;
    }
  }

  return { exportLibrary, canExport, isExporting: phase === 'exporting', hasFailed: phase === 'failed' };
}
