import { createHash, hkdfSync } from 'node:crypto';

import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { decryptBytes } from '@/sync/encryption/cipher';
import { decryptEntry, encryptEntry } from '@/sync/encryption/entryEncryption';
import {
  createKeyRegistration,
  generateLibraryKey,
  generateSyncCode,
  unwrapLibraryKey,
} from '@/sync/encryption/syncKeys';
import { createTombstone } from '@mitacho/core/library/fieldGroups';
import {
  MAX_MERGED_NOTE_LENGTH,
  MAX_REWATCH_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_WATCH_RECORD_COUNT,
} from '@mitacho/core/library/libraryEntry';
import { SYNC_CODE_ALPHABET, syncCodeSchema } from '@mitacho/core/sync/syncCode';

import { buildEntry } from '../../fakes/builders';

const CODE = '01AB7KMN9PQRSTVWXYZ1';
const key = generateLibraryKey('uid');

describe('keys', () => {
  it('generates distinct canonical codes from the whole alphabet', () => {
    const codes = range(200).map(() => syncCodeSchema.parse(generateSyncCode()));
    expect(new Set(codes).size).toBe(200);
    expect(new Set(codes.join(''))).toEqual(new Set(SYNC_CODE_ALPHABET));
  });

  it('derives the same values as node:crypto, and wraps the key with none that is sent', () => {
    const deriveBytes = (purpose: string) =>
      Buffer.from(hkdfSync('sha256', CODE, '', `mitacho/${purpose}`, 32));
    const { verifier, proof, wrappedKey } = createKeyRegistration(CODE, key);
    const unwrapWith = (wrappingKey: Buffer) =>
      decryptBytes(wrappingKey, 'uid', Buffer.from(wrappedKey, 'hex'));
    expect(verifier).toBe(createHash('sha256').update(CODE).digest('hex'));
    expect(proof).toBe(deriveBytes('proof').toString('hex'));
    expect(unwrapWith(deriveBytes('key-wrapping'))).toEqual(key.bytes);
    expect([verifier, proof].map((value) => unwrapWith(Buffer.from(value, 'hex')))).toEqual([null, null]);
  });

  it('unwraps a key only with its code and uid', () => {
    const { wrappedKey } = createKeyRegistration(CODE, key);
    expect(unwrapLibraryKey(CODE, 'uid', wrappedKey)).toEqual(key);
    expect(unwrapLibraryKey(CODE, 'other', wrappedKey)).toBeNull();
    expect(unwrapLibraryKey(generateSyncCode(), 'uid', wrappedKey)).toBeNull();
  });
});

describe('entries', () => {
  it('restores any text and any unknown field, and leaves only the plain fields readable', () => {
    const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((value) => String.fromCharCode(value));
    fc.assert(
      fc.property(fc.string({ unit: codeUnit, minLength: 1, maxLength: 100 }), (text) => {
        const plainEntry = buildEntry(1, { userScore: 8 });
        const entry = {
          ...plainEntry,
          note: text,
          tags: [text],
          topRank: 1,
          startedOn: '2026',
          laterField: { text },
        };
        const encryptedEntry = encryptEntry(key, entry);
        expect(encryptedEntry.plainFields).toEqual(plainEntry);
        expect(decryptEntry(key, encryptedEntry)).toEqual(entry);
      }),
    );
  });

  it('reveals only a size class, and never repeats a ciphertext', () => {
    const encryptNote = (note?: string) => encryptEntry(key, buildEntry(1, { note })).encryptedFields;
    const notes = [undefined, 'a'.repeat(245), 'a'.repeat(246), 'あ'.repeat(10_000)];
    expect(notes.map((note) => encryptNote(note).length - 40)).toEqual([256, 256, 512, 32_768]);
    expect(encryptNote('a')).not.toEqual(encryptNote('a'));
  });

  it('refuses a ciphertext that was changed, or moved to another entry or account', () => {
    const encryptedEntry = encryptEntry(key, buildEntry(1, { note: 'text' }));
    const encryptedFields = encryptedEntry.encryptedFields.map((byte, index) =>
      index === 200 ? byte ^ 1 : byte,
    );
    expect([
      decryptEntry(key, { ...encryptedEntry, encryptedFields }),
      decryptEntry(key, { ...encryptedEntry, encryptedFields: new Uint8Array() }),
      decryptEntry(key, { ...encryptedEntry, plainFields: buildEntry(2) }),
      decryptEntry({ ...key, uid: 'other' }, encryptedEntry),
      decryptEntry(generateLibraryKey('uid'), encryptedEntry),
    ]).toEqual([null, null, null, null, null]);
  });

  it('keeps nothing of a removed title, except a score set after the removal', () => {
    const removedEntry = buildEntry(1, { deleted: true, status: 'favourite', userScore: 9, note: 'text' });
    const tombstone = createTombstone(1, removedEntry.updatedAt);
    const scoredTombstone = { ...tombstone, userScore: 7, ratingUpdatedAt: '2026-06-01T00:00:00.000Z' };
    for (const [entry, expectedEntry] of [
      [removedEntry, tombstone],
      [scoredTombstone, scoredTombstone],
    ] as const) {
      const encryptedEntry = encryptEntry(key, entry);
      expect(encryptedEntry.plainFields).toEqual(tombstone);
      expect(decryptEntry(key, encryptedEntry)).toEqual(expectedEntry);
    }
  });

  it('fits an entry at every limit into the largest ciphertext that the rules allow', () => {
    const entry = buildEntry(1, {
      // JSON escapes a control character as six bytes.
      note: '\u0001'.repeat(MAX_MERGED_NOTE_LENGTH),
      tags: range(MAX_TAG_COUNT).map(() => '\u0001'.repeat(MAX_TAG_LENGTH)),
      watchLog: range(900_000, 900_000 + MAX_WATCH_RECORD_COUNT).map((episode) => [
        '2026-05-10',
        episode,
        episode,
      ]),
      rewatches: range(MAX_REWATCH_COUNT).map(() => ({
        state: 'abandoned',
        watchedEpisodes: 999_999,
        finishedOn: '2026-05-10',
      })),
    });
    expect(encryptEntry(key, entry).encryptedFields.length).toBeLessThanOrEqual(983_080);
  });
});
