import { z } from 'zod';

import { DAY_MS } from '../duration';
import { syncCodeSchema } from './syncCode';

export const LIBRARIES_COLLECTION = 'libraries';
export const ENTRIES_COLLECTION = 'entries';

export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

/** The callable functions. They are the only functions that receive an ID token. */
export const SYNC_FUNCTION_NAMES = [
  'createSyncCode',
  'redeemSyncCode',
  'verifySyncSession',
  'deleteCloudData',
] as const;

export type SyncFunctionName = (typeof SYNC_FUNCTION_NAMES)[number];

/** The response of `createSyncCode` and the request of `redeemSyncCode`. */
export const syncCodeMessageSchema = z.object({ code: syncCodeSchema });

export const redeemSyncCodeResponseSchema = z.object({ customToken: z.string().min(1) });
