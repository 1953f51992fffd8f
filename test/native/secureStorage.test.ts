import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import { deviceSecureStorage } from '@/services/secureStorage';
import { accountLinked } from '@/store/sync/syncProgressSlice';

import { advanceTime, renderApp } from '../screens/support/renderApp';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED: 5,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const KEY = 'syncCode';
const keychain = new Map<string, { value: string; accessibility: number }>();

function expectDeviceOnlyItem(value: string) {
  expect([...keychain.values()]).toEqual([{ value, accessibility: WHEN_UNLOCKED_THIS_DEVICE_ONLY }]);
}

beforeEach(async () => {
  keychain.clear();
  jest.mocked(getItemAsync).mockImplementation((key) => Promise.resolve(keychain.get(key)?.value ?? null));
  jest.mocked(deleteItemAsync).mockImplementation((key) => Promise.resolve(void keychain.delete(key)));
  // Follows SecureStoreModule.swift, which updates only the value of an existing item.
  jest.mocked(setItemAsync).mockImplementation((key, value, options) => {
    const accessibility = keychain.get(key)?.accessibility ?? options?.keychainAccessible ?? WHEN_UNLOCKED;
    return Promise.resolve(void keychain.set(key, { value, accessibility }));
  });
  // The call that version 1.0 made.
  await setItemAsync(KEY, 'legacy code');
});

test('a new value is restricted to this device, also where version 1.0 stored one', async () => {
  await deviceSecureStorage.setItem(KEY, 'new code');
  expectDeviceOnlyItem('new code');
  expect(await deviceSecureStorage.getItem(KEY)).toBe('new code');
});

test('a launch with a linked account migrates the code of version 1.0', async () => {
  await renderApp({
    services: { secureStorage: deviceSecureStorage },
    prepareStore: (dispatch) => dispatch(accountLinked({ uid: 'uid', entries: [] })),
  });
  await advanceTime(2_000);
  expectDeviceOnlyItem('legacy code');
});

test('a failed migration keeps the code', async () => {
  jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(deviceSecureStorage.getItem(KEY)).rejects.toThrow('not allowed');
  expect(await deviceSecureStorage.getItem(KEY)).toBe('legacy code');
});

test('a removal during the migration leaves no item', async () => {
  await Promise.all([deviceSecureStorage.getItem(KEY), deviceSecureStorage.removeItem(KEY)]);
  expect(keychain.size).toBe(0);
});
