import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAsyncStorageAdapter } from './createAsyncStorageAdapter';

export const deviceStorage = createAsyncStorageAdapter(AsyncStorage);
