import { gzipSync } from 'node:zlib';

import { createBackupFile } from '@mitacho/core/backup/backupFile';

import { buildBackupJson } from '../../../fakes/backupBuilders';
import { buildEntry } from '../../../fakes/builders';
import { getProblem, NOW, NOW_MS, parseValidFile } from '../../store/backup/importHelpers';

const entry = buildEntry(1, { status: 'watching', watchedEpisodes: 3 });
const cleanJson = buildBackupJson([entry]);
const buildVariant = (fields: Record<string, unknown>) => buildBackupJson([{ ...entry, ...fields }]);

test('an export has the version 1 envelope and no tombstones', () => {
  expect(createBackupFile([entry, buildEntry(2, { deleted: true })], NOW_MS)).toStrictEqual({
    format: 'anime-library',
    version: 1,
    exportedAt: NOW,
    entries: [entry],
  });
});

test.each([
  ['only the required fields', cleanJson],
  ['a byte-order mark', `\uFEFF${cleanJson}`],
  ['CRLF line ends and leading blank lines', `\n\n${cleanJson}`.replaceAll('\n', '\r\n')],
  ['gzip compression', gzipSync(cleanJson)],
  ['an unknown key in its envelope', buildBackupJson([entry], { writer: 'other' })],
  ['an offset with a colon', buildVariant({ updatedAt: '2026-05-10T21:00:00+09:00' })],
  ['a time without seconds', buildVariant({ updatedAt: '2026-05-10T21:00+09:00' })],
  ['an offset without a colon', buildVariant({ addedAt: '2026-05-10T07:00:00-0500' })],
  ['a space before the time', buildVariant({ addedAt: '2026-05-10 12:00:00+00:00' })],
  ['microseconds', buildVariant({ addedAt: '2026-05-10T12:00:00.000000Z' })],
  ['a random uuid', buildVariant({ id: '0b9f6c1e-3c1d-4a7e-9b51-7d0c2f4e8a10' })],
  ['null optional fields', buildVariant({ userScore: null, inactiveReason: null })],
  ['a precision without a date', buildVariant({ completedAtPrecision: 'year' })],
])('a backup with %s gives the canonical entry', (_name, contents) => {
  expect(parseValidFile(contents).entries).toStrictEqual([entry]);
});

test('a field of a later release is kept', () => {
  expect(parseValidFile(buildVariant({ mood: 'calm' })).entries).toStrictEqual([{ ...entry, mood: 'calm' }]);
});

test('inactiveReason is discarded unless the status is watching', () => {
  const { entries } = parseValidFile(buildBackupJson([buildEntry(1, { inactiveReason: 'dropped' })]));
  expect(entries).toStrictEqual([buildEntry(1)]);
});

test('a title listed more than once keeps its newest entry', () => {
  const newestEntry = { ...entry, watchedEpisodes: 9, updatedAt: '2026-05-11T00:00:00.000Z' };
  expect(parseValidFile(buildBackupJson([entry, newestEntry, entry]))).toMatchObject({
    entries: [newestEntry],
    duplicateCount: 2,
  });
});

test.each([
  [{ format: 'other' }, 'format', '"other"'],
  [{ format: 'other', version: 2 }, 'format', '"other"'],
  [{ format: undefined }, 'format', null],
  [{ version: 0 }, 'version', '0'],
  [{ version: '1' }, 'version', '"1"'],
  [{ exportedAt: 'yesterday' }, 'exportedAt', '"yesterday"'],
  [{ entries: {} }, 'entries', '{…}'],
  [{ entries: undefined }, 'entries', null],
])('the envelope %j is rejected with its field', (overrides, field, quotedValue) => {
  expect(getProblem(buildBackupJson([entry], overrides))).toEqual({
    code: 'invalidField',
    entryNumber: null,
    field,
    quotedValue,
  });
});

test.each([
  ['status', 'paused', '"paused"'],
  ['status', 'x'.repeat(500), `"${'x'.repeat(39)}…`],
  ['animeId', undefined, null],
  ['animeId', 0, '0'],
  ['watchedEpisodes', -1, '-1'],
  ['watchedEpisodes', 1.5, '1.5'],
  ['userScore', 11, '11'],
  ['updatedAt', '2026-02-30T00:00:00Z', '"2026-02-30T00:00:00Z"'],
  ['updatedAt', '2026-05-10T12:00:00', '"2026-05-10T12:00:00"'],
  ['updatedAt', '2026-05-10T12:00:00+99:99', '"2026-05-10T12:00:00+99:99"'],
  ['updatedAt', '9999-12-31T23:00:00-05:00', '"9999-12-31T23:00:00-05:00"'],
])('an invalid %s is rejected with its entry number (case %#)', (field, value, quotedValue) => {
  const problem = getProblem(buildBackupJson([entry, { ...buildEntry(2), [field]: value }]));
  expect(problem).toMatchObject({ code: 'invalidField', entryNumber: 2, field, quotedValue });
});

test.each([
  ['a newer version', buildBackupJson([], { version: 2, entries: 'changed' }), { code: 'newerVersion' }],
  ['truncated JSON', cleanJson.slice(0, -20), { code: 'malformedJson' }],
  ['a bare array', JSON.stringify([entry]), { field: 'format', quotedValue: null }],
  ['a null entry', buildBackupJson([null]), { entryNumber: 1, field: 'id' }],
  ['an empty file', ' \n', { code: 'emptyFile' }],
  ['CSV', 'title,status\n', { code: 'unknownFileType' }],
  ['UTF-16', Buffer.from(`\uFEFF${cleanJson}`, 'utf16le'), { code: 'utf16' }],
  ['UTF-16 without a byte-order mark', Buffer.from(cleanJson, 'utf16le'), { code: 'utf16' }],
  ['big-endian UTF-16', Buffer.from(cleanJson, 'utf16le').swap16(), { code: 'utf16' }],
  ['a zip archive', Buffer.from('PK\x03\x04\x14\0'), { code: 'zip' }],
])('%s is rejected with its own cause', (_name, contents, expectedProblem) => {
  expect(getProblem(contents)).toMatchObject(expectedProblem);
});
