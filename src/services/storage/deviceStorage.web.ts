import { createIndexedDbStorage, DATABASE_NAME } from './createIndexedDbStorage';

/** AsyncStorage uses localStorage on web, whose 5 MB cannot hold a large library. */
export const deviceStorage = createIndexedDbStorage(new BroadcastChannel(DATABASE_NAME));
