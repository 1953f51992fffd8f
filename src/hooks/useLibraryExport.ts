import { useTranslation } from '@/i18n/useTranslation';
import { shareLibraryFile } from '@/store/backup/shareLibraryFile';
import { selectEntries } from '@/store/library/librarySelectors';
import type { LibraryFileFormat } from '@mitacho/core/backup/planImport';

import { useAsyncOperation } from './useAsyncOperation';
import { useAppDispatch, useAppSelector } from './useStore';

export function useLibraryExport() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canExport = useAppSelector((state) => selectEntries(state).length > 0);
  const { isPending, hasFailed, runOperation } = useAsyncOperation();
  const exportLibrary = (format: LibraryFileFormat, shouldOverwrite?: boolean) =>
    runOperation(() => dispatch(shareLibraryFile(format, t, shouldOverwrite)));
  return { exportLibrary, canExport, isExporting: isPending, hasFailed };
}
