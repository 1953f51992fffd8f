import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '@/services/Services';

import { rootReducer } from './rootReducer';

export function createAppStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    // Both checks traverse the whole library on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
