import { NativeModules } from 'react-native';

it('generates a sync code from the native random source when the runtime has no crypto', () => {
  Reflect.deleteProperty(globalThis, 'crypto');
  // React Native sets this flag. Without it, the library takes Jest for the former Chrome debugger.
  Object.assign(globalThis, { RN$Bridgeless: true });
  NativeModules.RNGetRandomValues = {
    getRandomBase64: (byteCount: number) =>
      Buffer.from(Array.from({ length: byteCount }, (_value, index) => 224 + index)).toString('base64'),
  };
  const { generateSyncCode } = jest.requireActual<typeof import('@/sync/encryption/syncKeys')>(
    '@/sync/encryption/syncKeys',
  );
  expect(generateSyncCode()).toBe('0123456789ABCDEFGHJK');
});
