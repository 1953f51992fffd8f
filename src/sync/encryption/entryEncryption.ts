import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { pick } from 'es-toolkit/object/pick';
import { attempt } from 'es-toolkit/util/attempt';

import { normalizeEntry } from '@mitacho/core/library/fieldGroups';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { getPaddedSize, PLAIN_FIELD_NAMES, splitEntry } from '@mitacho/core/sync/entryFields';

import { decryptBytes, encryptBytes } from './cipher';
import type { LibraryKey } from './syncKeys';

/** A space, which JSON.parse ignores. */
const PADDING_BYTE = 0x20;

export interface EncryptedEntry {
  plainFields: Record<string, unknown>;
  /** Absent in schema version 1. */
  encryptedFields?: Uint8Array;
}

const getContext = (key: LibraryKey, entryId: string) => `${key.uid}/${entryId}`;

/** An entry without private fields has a ciphertext too, so that their absence is not revealed. */
export function encryptEntry(key: LibraryKey, entry: LibraryEntry): Required<EncryptedEntry> {
  const { plainFields, privateFields } = splitEntry(entry);
  const json = utf8ToBytes(JSON.stringify(privateFields));
  const plaintext = new Uint8Array(getPaddedSize(json.length)).fill(PADDING_BYTE);
  plaintext.set(json);
  return { plainFields, encryptedFields: encryptBytes(key.bytes, getContext(key, entry.id), plaintext) };
}

function decryptFields(key: LibraryKey, entryId: string, encryptedFields: Uint8Array): object | null {
  const plaintext = decryptBytes(key.bytes, getContext(key, entryId), encryptedFields);
  return plaintext && attempt(() => JSON.parse(bytesToUtf8(plaintext)) as object)[1];
}

/** Returns null when authentication fails, or when this release cannot represent the entry. */
export function decryptEntry(
  key: LibraryKey,
  { plainFields, encryptedFields }: EncryptedEntry,
): LibraryEntry | null {
  const privateFields = encryptedFields ? decryptFields(key, String(plainFields.id), encryptedFields) : {};
  if (!privateFields) return null;
  const { data: entry } = libraryEntrySchema.safeParse({
    ...privateFields,
    ...pick(plainFields, PLAIN_FIELD_NAMES),
  });
  if (!entry) return null;
  return entry.deleted ? normalizeEntry(entry) : entry;
}
