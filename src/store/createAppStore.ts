import { configureStore, nanoid, type Reducer } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { baseApi } from './api/baseApi';
import { rootReducer } from './rootReducer';
import type { Persistence, RootState } from './storeTypes';

const NO_PERSISTENCE: Persistence = {
  flushWrites: () => Promise.resolve(),
  saveRestorePoint: () => Promise.resolve(),
  eraseStorage: () => Promise.resolve(),
};

/** With the default arguments the store is held in memory only. `openAppStore` creates a persisted one. */
export function createAppStore(
  services: Services,
  reducer: Reducer<RootState> = rootReducer,
  persistence = NO_PERSISTENCE,
) {
  return configureStore({
    reducer,
    devTools: false,
    // Both checks traverse the whole library on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, persistence, writerId: nanoid(8) } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // Batching defers notifications by a frame, which delays each step of a dependent query.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: false }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
