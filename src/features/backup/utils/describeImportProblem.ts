import type { TFunction } from 'i18next';

import {
  type ImportProblem,
  type InvalidFieldProblem,
  MAX_BACKUP_MEGABYTES,
  MAX_COMPRESSION_RATIO,
  MAX_IMPORT_MEGABYTES,
} from '@mitacho/core/backup/ImportError';
import { MAX_LIBRARY_ENTRY_COUNT, MAX_SYNCED_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';

const TITLE_KEYS = {
  catalogueUnavailable: 'catalogueUnavailable',
  corruptGzip: 'invalidBackup',
  emptyFile: 'invalidBackup',
  emptyList: 'emptyList',
  malformedJson: 'invalidBackup',
  malformedXml: 'invalidList',
  mangaList: 'mangaList',
  newerVersion: 'invalidBackup',
  tooComplex: 'tooLarge',
  tooCompressed: 'tooLarge',
  tooLarge: 'tooLarge',
  tooManyEntries: 'tooLarge',
  unknownFileType: 'invalidBackup',
  unrelatedXml: 'invalidList',
  utf16: 'utf16',
  zip: 'zip',
} as const;

function describeInvalidField(t: TFunction, { entryNumber, field, quotedValue }: InvalidFieldProblem) {
  const cause =
    quotedValue === null
      ? t('backup.problem.missingField', { field })
      : t('backup.problem.invalidField', { field, value: quotedValue });
  return {
    title: t('backup.problem.titles.invalidBackup'),
    cause: entryNumber === null ? cause : t('backup.problem.inEntry', { entryNumber, cause }),
  };
}

export function describeImportProblem(
  t: TFunction,
  problem: ImportProblem,
): { title: string; cause: string } {
  if (problem.code === 'invalidField') return describeInvalidField(t, problem);
  const limits = {
    megabytes: MAX_IMPORT_MEGABYTES,
    backupMegabytes: MAX_BACKUP_MEGABYTES,
    ratio: MAX_COMPRESSION_RATIO,
    limit: MAX_LIBRARY_ENTRY_COUNT,
    backupLimit: MAX_SYNCED_ENTRY_COUNT,
  };
  return {
    title: t(`backup.problem.titles.${TITLE_KEYS[problem.code]}`),
    cause: t(`backup.problem.causes.${problem.code}`, limits),
  };
}
