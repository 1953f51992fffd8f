import { randomUUID } from 'node:crypto';

import { createModuleRegistry, createStubModule } from './stubs';
import { SAFE_AREA_METRICS, WINDOW } from './viewTree';
import appConfig from '../../../app.json';

/** The state of a simulated phone, which persists between launches. */
export interface Device {
  languageCode: 'en' | 'ja';
  storedItems: Map<string, string>;
  /** The contents of the file that the document picker returns. */
  pickedFileText: string;
}

type StorageCallback = (error: null, result?: unknown) => void;

const PICKED_FILE_URI = 'file:///cache/DocumentPicker/backup.json';

const createConstantsModule = (constants: object) => createStubModule({ getConstants: () => constants });

function createAsyncStorage({ storedItems }: Device) {
  return createStubModule({
    getAllKeys: (callback: StorageCallback) => setImmediate(callback, null, [...storedItems.keys()]),
    multiGet(keys: string[], callback: StorageCallback) {
      const items = keys.map((key) => [key, storedItems.get(key) ?? null]);
      setImmediate(callback, null, items);
    },
    multiSet(items: [string, string][], callback: StorageCallback) {
      for (const [key, value] of items) storedItems.set(key, value);
      setImmediate(callback, null);
    },
    multiRemove(keys: string[], callback: StorageCallback) {
      for (const key of keys) storedItems.delete(key);
      setImmediate(callback, null);
    },
  });
}

export function createTurboModules(device: Device, uiManager: object): object {
  return createModuleRegistry({
    AppState: createConstantsModule({ initialAppState: 'active' }),
    DeviceInfo: createConstantsModule({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    NativeDOMCxx: uiManager,
    NativeMicrotasksCxx: { queueMicrotask },
    // Every flag takes its default value.
    NativeReactNativeFeatureFlagsCxx: {},
    PlatformConstants: createConstantsModule({
      Version: 36,
      osVersion: '26.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    RNCAsyncStorage: createAsyncStorage(device),
    RNCSafeAreaContext: createConstantsModule({ initialWindowMetrics: SAFE_AREA_METRICS }),
    SourceCode: createConstantsModule({ scriptURL: 'file:///app/main.jsbundle' }),
    EXDevLauncher: null,
    NativePerformanceCxx: null,
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    ExpoGo: null,
    ExpoUpdates: null,
  });
}

function createFileSystem(pickedBytes: Uint8Array) {
  const bytesByUri = new Map([[PICKED_FILE_URI, pickedBytes]]);
  class FileSystemEntry {
    constructor(readonly uri: string) {}
    get exists() {
      return bytesByUri.has(this.uri);
    }
    get size() {
      return bytesByUri.get(this.uri)?.length ?? 0;
    }
    bytes() {
      const bytes = bytesByUri.get(this.uri);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`No file at ${this.uri}`));
    }
    async copy(destination: FileSystemEntry) {
      bytesByUri.set(destination.uri, await this.bytes());
    }
    delete() {
      bytesByUri.delete(this.uri);
    }
  }
  Object.setPrototypeOf(FileSystemEntry.prototype, createStubModule());
  return createStubModule({
    cacheDirectory: 'file:///cache/',
    documentDirectory: 'file:///documents/',
    FileSystemDirectory: FileSystemEntry,
    FileSystemFile: FileSystemEntry,
  });
}

/** Returns the `expo` global of a phone that is offline. */
export function createExpoGlobal({ languageCode }: Device, pickedBytes: Uint8Array): object {
  const modules = createModuleRegistry({
    ExpoAsset: createStubModule({ downloadAsync: (uri: string) => Promise.resolve(uri) }),
    ExpoDocumentPicker: createStubModule({
      getDocumentAsync: () =>
        Promise.resolve({ canceled: false, assets: [{ uri: PICKED_FILE_URI, size: pickedBytes.length }] }),
    }),
    ExpoFontLoader: createStubModule({ getLoadedFonts: () => [] }),
    ExpoLinking: createStubModule({ getLinkingURL: () => null }),
    ExpoLocalization: createStubModule({ getLocales: () => [{ languageCode, languageTag: languageCode }] }),
    ExpoNetwork: createStubModule({
      getNetworkStateAsync: () =>
        Promise.resolve({ type: 'NONE', isConnected: false, isInternetReachable: false }),
    }),
    ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig.expo },
    FileSystem: createFileSystem(pickedBytes),
    ExpoGo: null,
    ExpoUpdates: null,
  });
  return createStubModule({
    modules,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  });
}
