import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { SYNC_CODE_ALPHABET, SYNC_CODE_LENGTH } from '@mitacho/core/sync/syncCode';
import type { CodeCredentials, KeyRegistration } from '@mitacho/core/sync/syncProtocol';

import { decryptBytes, encryptBytes, generateRandomBytes, KEY_SIZE_BYTES } from './cipher';

/** The key that encrypts the entries of account `uid`. It exists only in a phone's memory. */
export interface LibraryKey {
  uid: string;
  bytes: Uint8Array;
}

/** A code has 100 random bits, so it needs neither a salt nor key stretching. */
function deriveFromCode(code: string, purpose: 'proof' | 'key-wrapping'): Uint8Array {
  return hkdf(sha256, utf8ToBytes(code), undefined, utf8ToBytes(`mitacho/${purpose}`), KEY_SIZE_BYTES);
}

export function generateSyncCode(): string {
  // The alphabet's length divides 256, so the remainder is unbiased.
  const getCharacter = (byte: number) => SYNC_CODE_ALPHABET[byte % SYNC_CODE_ALPHABET.length];
  return Array.from(generateRandomBytes(SYNC_CODE_LENGTH), getCharacter).join('');
}

export function generateLibraryKey(uid: string): LibraryKey {
  return { uid, bytes: generateRandomBytes(KEY_SIZE_BYTES) };
}

export function deriveCredentials(code: string): CodeCredentials {
  return {
    verifier: bytesToHex(sha256(utf8ToBytes(code))),
    proof: bytesToHex(deriveFromCode(code, 'proof')),
  };
}

/** Returns what the server needs to accept `code`, and to give `key` to those who hold that code. */
export function createKeyRegistration(code: string, key: LibraryKey): KeyRegistration {
  const wrappedKey = encryptBytes(deriveFromCode(code, 'key-wrapping'), key.uid, key.bytes);
  return { ...deriveCredentials(code), wrappedKey: bytesToHex(wrappedKey) };
}

/** Returns null when `wrappedKey` was wrapped with another code or for another account. */
export function unwrapLibraryKey(code: string, uid: string, wrappedKey: string): LibraryKey | null {
  const bytes = decryptBytes(deriveFromCode(code, 'key-wrapping'), uid, hexToBytes(wrappedKey));
  return bytes && { uid, bytes };
}
