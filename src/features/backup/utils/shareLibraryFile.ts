import dayjs from 'dayjs';

import { backupExported } from '@/store/backup/backupSlice';
import type { LibraryFileFormat } from '@/store/backup/planImport';
import { selectEntries } from '@/store/library/librarySelectors';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import type { AppThunk } from '@/store/storeTypes';
import { createBackupFile } from '@mitacho/core/backupFile';

import { fileTransferModule } from '../fileTransferModule';

const FILE_DATE_FORMAT = 'YYYY-MM-DD';

function shareBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const backupFile = createBackupFile(selectEntries(getState()), Date.now());
    await files.shareFile({
      name: `mitacho-backup-${dayjs().format(FILE_DATE_FORMAT)}.json`,
      mimeType: 'application/json',
      contents: `${JSON.stringify(backupFile, null, 2)}\n`,
    });
    // expo-sharing does not report whether the viewer cancelled the share sheet.
    dispatch(backupExported(backupFile.exportedAt));
  };
}

function shareMalList(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { files }) => {
    const { formatMalXml } = await fileTransferModule.load();
    await files.shareFile({
      name: `mitacho-myanimelist-${dayjs().format(FILE_DATE_FORMAT)}.xml`,
      mimeType: 'application/xml',
      contents: formatMalXml(selectEntries(getState()), selectMetadataByAnimeId(getState())),
    });
  };
}

export function shareLibraryFile(format: LibraryFileFormat): AppThunk<Promise<void>> {
  return format === 'json' ? shareBackup() : shareMalList();
}
