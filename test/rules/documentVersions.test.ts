import { omit } from 'es-toolkit';
import { Bytes, doc, setDoc, Timestamp } from 'firebase/firestore';

import { createTombstone } from '@mitacho/core/library/fieldGroups';

import {
  buildDocument,
  ENTRY_PATH,
  getAccessResult,
  installRulesEnvironment,
  OWNER_UID,
} from './rulesEnvironment';
import { buildEntry } from '../fakes/builders';

const { openFirestore, seedDocument } = installRulesEnvironment();

const createBytes = (byteCount: number) => Bytes.fromUint8Array(new Uint8Array(byteCount));
const buildVersion2Document = (overrides: object = {}) =>
  buildDocument({ schemaVersion: 2, revision: 1, encryptedFields: createBytes(296), ...overrides });
const writeDocument = (data: object) =>
  getAccessResult(setDoc(doc(openFirestore(OWNER_UID), ENTRY_PATH), data));

it.each([
  ['allowed', 'the smallest size class', {}],
  ['allowed', 'the largest size class', { encryptedFields: createBytes(983_080) }],
  ['allowed', 'any first revision', { revision: 1_800_000_000_000 }],
  ['denied', 'an oversized ciphertext', { encryptedFields: createBytes(983_336) }],
  ['denied', 'an unpadded ciphertext', { encryptedFields: createBytes(300) }],
  ['denied', 'an empty ciphertext', { encryptedFields: createBytes(40) }],
  ['denied', 'text in place of a ciphertext', { encryptedFields: 'a'.repeat(296) }],
  ['denied', 'revision 0', { revision: 0 }],
  ['denied', 'a fractional revision', { revision: 1.5 }],
  ['denied', 'schema version 1', { schemaVersion: 1 }],
  ['denied', 'schema version 3', { schemaVersion: 3 }],
  ['denied', 'a plain note', { note: 'text' }],
  ['denied', 'plain tags', { tags: ['text'] }],
  ['denied', 'a plain watch log', { watchLog: ['2026-05-10'] }],
])('a new version 2 document is %s with %s', async (expectedResult, _description, overrides) => {
  expect(await writeDocument(buildVersion2Document(overrides))).toBe(expectedResult);
});

it.each(['schemaVersion', 'revision', 'encryptedFields'])(
  'denies a version 2 document without %s',
  async (field) => {
    expect(await writeDocument(omit(buildVersion2Document(), [field]))).toBe('denied');
  },
);

it.each([
  ['allowed', 'revision 6', buildVersion2Document({ revision: 6 })],
  ['denied', 'revision 5', buildVersion2Document({ revision: 5 })],
  ['denied', 'revision 7', buildVersion2Document({ revision: 7 })],
  ['denied', 'a newer edit in schema version 1', buildDocument({ updatedAt: '2099-01-01T00:00:00.000Z' })],
])('a write over revision 5 is %s with %s', async (expectedResult, _description, data) => {
  await seedDocument(ENTRY_PATH, buildVersion2Document({ revision: 5 }));
  expect(await writeDocument(data)).toBe(expectedResult);
});

it('takes the write time of a version 1 document as its revision', async () => {
  await seedDocument(ENTRY_PATH, buildDocument({ serverUpdatedAt: new Timestamp(5, 999_000) }));
  expect(await writeDocument(buildVersion2Document())).toBe('denied');
  expect(await writeDocument(buildVersion2Document({ revision: 5_001 }))).toBe('allowed');
});

const { updatedAt } = buildEntry(1);

it.each([
  ['allowed', {}],
  ['denied', { status: 'favourite' }],
  ['denied', { watchedEpisodes: 3 }],
  ['denied', { userScore: 9 }],
  ['denied', { inactiveReason: 'dropped' }],
  ['denied', { addedAt: updatedAt }],
  ['denied', { statusChangedAt: updatedAt }],
  ['denied', { completedAt: updatedAt }],
  ['denied', { completedAtPrecision: 'day' }],
])('a version 2 tombstone is %s with %j', async (expectedResult, content) => {
  expect(await writeDocument(buildVersion2Document({ ...createTombstone(1, updatedAt), ...content }))).toBe(
    expectedResult,
  );
});
