import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import pLimit from 'p-limit';

/** Holds secrets. A key consists of letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

// Version 1.0 stored an item under the bare key, with an accessibility that lets a backup carry it to
// another device. An update keeps an item's accessibility, so the value moves to a new key.
const getDeviceOnlyKey = (key: string) => `${key}.deviceOnly`;
// A read can write, so it must not overlap a removal.
const runExclusively = pLimit(1);

async function writeItem(key: string, value: string): Promise<void> {
  await setItemAsync(getDeviceOnlyKey(key), value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
  await deleteItemAsync(key);
}

async function readItem(key: string): Promise<string | null> {
  const value = await getItemAsync(getDeviceOnlyKey(key));
  if (value !== null) return value;
  const legacyValue = await getItemAsync(key);
  if (legacyValue !== null) await writeItem(key, legacyValue);
  return legacyValue;
}

/** The Keychain on iOS, and preferences encrypted with a Keystore key on Android. */
export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => runExclusively(readItem, key),
  setItem: (key, value) => runExclusively(writeItem, key, value),
  removeItem: (key) =>
    runExclusively(() => deleteItemAsync(key).then(() => deleteItemAsync(getDeviceOnlyKey(key)))),
};
