import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import type { RestorePointReason } from '@/storage/restorePoints/RestorePoint';
import type { EntriesByAnimeId } from '@mitacho/core/library/libraryEntry';

import type { rootReducer } from './rootReducer';

/** The operations behind the thunks of `storage/storageThunks.ts`. */
export interface Persistence {
  flushWrites: () => Promise<void>;
  saveRestorePoint: (entries: EntriesByAnimeId, reason: RestorePointReason) => Promise<void>;
  eraseStorage: () => Promise<void>;
}

export type ThunkContext = Services & { persistence: Persistence; writerId: string };

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
