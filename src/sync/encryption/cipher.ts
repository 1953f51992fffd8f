import './randomValues';

import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

export const KEY_SIZE_BYTES = 32;

/** Prefixes each ciphertext with a random nonce. At 192 bits, phones that share a key never repeat one. */
const createCipher = managedNonce(xchacha20poly1305);

/** Reads the system's CSPRNG, and throws when there is none. */
export const generateRandomBytes = randomBytes;

/** `context` is authenticated as associated data, so the result decrypts with that context only. */
export function encryptBytes(key: Uint8Array, context: string, plaintext: Uint8Array): Uint8Array {
  return createCipher(key, utf8ToBytes(context)).encrypt(plaintext);
}

/** Returns null when `key` or `context` is wrong, or `ciphertext` was changed. */
export function decryptBytes(key: Uint8Array, context: string, ciphertext: Uint8Array): Uint8Array | null {
  try {
    return createCipher(key, utf8ToBytes(context)).decrypt(ciphertext);
  } catch {
    return null;
  }
}
