import { omit } from 'es-toolkit';
import { deleteField, doc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';

import {
  DATE_PRECISIONS,
  INACTIVE_REASONS,
  LIBRARY_STATUSES,
  libraryEntrySchema,
  MAX_USER_SCORE,
  MAX_WATCHED_EPISODES,
} from '@mitacho/core/library/libraryEntry';
import { MAX_ANIME_ID } from '@mitacho/core/primitives';
import { PLAIN_FIELD_NAMES } from '@mitacho/core/sync/entryFields';

import {
  buildDocument,
  ENTRIES_PATH,
  ENTRY_PATH,
  getAccessResult,
  installRulesEnvironment,
  OWNER_UID,
  type TestFirestore,
} from './rulesEnvironment';
import { buildEntry } from '../fakes/builders';

const VALID_TIMESTAMPS = ['1970-01-01T00:00:00.000Z', '2099-12-31T23:59:59.999Z'];
const INVALID_TIMESTAMPS = [
  '2099-05-10',
  '2099-05-10T12:00:00Z',
  '2099-05-10T12:00:00.000+09:00',
  '2099-13-10T12:00:00.000Z',
  '2099-05-10T24:00:00.000Z',
  '2099-05-10T12:00:00.000Z free text',
  Timestamp.fromMillis(0),
];
const TIMESTAMP_VALUES = { valid: VALID_TIMESTAMPS, invalid: [...INVALID_TIMESTAMPS, null] };

const FIELD_VALUES: Record<string, { valid: readonly unknown[]; invalid: unknown[] }> = {
  animeId: { valid: [1, MAX_ANIME_ID], invalid: [0, MAX_ANIME_ID + 1, 1.5, '1', null] },
  status: { valid: LIBRARY_STATUSES, invalid: ['dropped', 'Want', ['want'], null] },
  watchedEpisodes: {
    valid: [0, MAX_WATCHED_EPISODES],
    invalid: [-1, MAX_WATCHED_EPISODES + 1, 0.5, NaN, '3'],
  },
  addedAt: TIMESTAMP_VALUES,
  statusChangedAt: TIMESTAMP_VALUES,
  updatedAt: TIMESTAMP_VALUES,
  completedAt: { valid: [...VALID_TIMESTAMPS, null], invalid: INVALID_TIMESTAMPS },
  deleted: { valid: [true, false], invalid: [0, 'false', null] },
  userScore: { valid: [1, MAX_USER_SCORE], invalid: [0, MAX_USER_SCORE + 1, 7.5, '7', null] },
  inactiveReason: { valid: INACTIVE_REASONS, invalid: ['free text', null] },
  completedAtPrecision: { valid: DATE_PRECISIONS, invalid: ['week', null] },
};

const listCases = (kind: 'valid' | 'invalid') =>
  Object.entries(FIELD_VALUES).flatMap(([field, values]) =>
    values[kind].map((value) => [field, value] as const),
  );

const { openFirestore } = installRulesEnvironment();
let firestore: TestFirestore;
beforeAll(() => {
  firestore = openFirestore(OWNER_UID);
});

const writeDocument = (data: object, path = ENTRY_PATH) =>
  getAccessResult(setDoc(doc(firestore, path), data));

/** Returns the access results for `data` as a new document and as the replacement of a valid one. */
async function getWriteAccessResults(data: object) {
  const onCreate = await writeDocument(data);
  await setDoc(doc(firestore, ENTRY_PATH), buildDocument());
  return [onCreate, await writeDocument(data)];
}

describe('field values, on which the rules and libraryEntrySchema agree', () => {
  it.each(listCases('valid'))('allows %s = %j', async (field, value) => {
    const data = buildDocument({ [field]: value });
    expect(libraryEntrySchema.safeParse(data).success).toBe(true);
    expect(await writeDocument(data)).toBe('allowed');
  });

  it.each(listCases('invalid'))('denies %s = %j', async (field, value) => {
    const data = buildDocument({ [field]: value });
    expect(libraryEntrySchema.safeParse(data).success).toBe(false);
    expect(await getWriteAccessResults(data)).toEqual(['denied', 'denied']);
  });
});

describe('field set', () => {
  it.each(Object.keys(buildDocument()))('denies a document without %s', async (field) => {
    expect(await getWriteAccessResults(omit(buildDocument(), [field]))).toEqual(['denied', 'denied']);
  });

  it.each(['role', 'isPremium', 'plan', 'note'])('denies the additional field %s', async (field) => {
    expect(await getWriteAccessResults(buildDocument({ [field]: 'admin' }))).toEqual(['denied', 'denied']);
  });

  it.each([
    ['allowed', { userScore: 8, serverUpdatedAt: serverTimestamp() }],
    ['denied', { userScore: 8 }],
    ['denied', { role: 'admin', serverUpdatedAt: serverTimestamp() }],
    ['denied', { status: deleteField(), serverUpdatedAt: serverTimestamp() }],
  ])('checks the result of a partial update: %s %j', async (expectedResult, fields) => {
    await writeDocument(buildDocument());
    expect(await getAccessResult(updateDoc(doc(firestore, ENTRY_PATH), fields))).toBe(expectedResult);
  });
});

describe('identity and order', () => {
  it('denies an id that differs from the document id or is no uuid', async () => {
    expect(await getWriteAccessResults(buildDocument({ id: buildEntry(2).id }))).toEqual([
      'denied',
      'denied',
    ]);
    expect(await writeDocument(buildDocument({ id: 'free-text' }), `${ENTRIES_PATH}/free-text`)).toBe(
      'denied',
    );
  });

  it('denies a serverUpdatedAt that the client chose', async () => {
    const data = buildDocument({ serverUpdatedAt: Timestamp.fromMillis(Date.now() + 60_000) });
    expect(await getWriteAccessResults(data)).toEqual(['denied', 'denied']);
  });

  it.each([
    ['allowed', { updatedAt: '2026-05-10T12:00:00.001Z' }],
    ['allowed', { updatedAt: '2026-05-10T12:00:00.000Z' }],
    ['denied', { updatedAt: '2026-05-10T11:59:59.999Z' }],
    ['denied', { animeId: 2 }],
  ])('checks a write over a tombstone of 12:00: %s %j', async (expectedResult, overrides) => {
    await writeDocument(buildDocument({ deleted: true, updatedAt: '2026-05-10T12:00:00.000Z' }));
    expect(await writeDocument(buildDocument(overrides))).toBe(expectedResult);
  });
});

test('every plain field has cases', () => {
  expect(['id', ...Object.keys(FIELD_VALUES)].sort()).toEqual([...PLAIN_FIELD_NAMES].sort());
});
