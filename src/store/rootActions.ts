import { createAction } from '@reduxjs/toolkit';

/** Returns every slice to its initial state. */
export const appStateReset = createAction('root/appStateReset');

/** Replaces whole slices, by their key in the root state. */
export const slicesReplaced = createAction<Record<string, unknown>>('root/slicesReplaced');
