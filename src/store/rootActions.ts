import { createAction } from '@reduxjs/toolkit';

/** Returns every slice to its initial state. */
export const appStateReset = createAction('root/appStateReset');

/** Replaces whole slices, by their key in the root state, after their stored copies have changed. */
export const storedStateMerged = createAction<Record<string, unknown>>('root/storedStateMerged');
