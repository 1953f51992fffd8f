import { z } from 'zod';

import { DAY_MS } from '../duration';

export const LIBRARIES_COLLECTION = 'libraries';
export const ENTRIES_COLLECTION = 'entries';

/** The format of the entry documents that this release writes. */
export const DOCUMENT_SCHEMA_VERSION = 2;

export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

/** Converts a Firestore timestamp to microseconds. */
export function convertToCursor({ seconds, nanoseconds }: { seconds: number; nanoseconds: number }): number {
  return seconds * 1_000_000 + Math.floor(nanoseconds / 1_000);
}

/** The callable functions. They are the only functions that receive an ID token. */
export const SYNC_FUNCTION_NAMES = [
  'createSyncCode',
  'redeemSyncCode',
  'createLibraryKey',
  'verifySyncSession',
  'findCloudCopy',
  'deleteCloudData',
] as const;

export type SyncFunctionName = (typeof SYNC_FUNCTION_NAMES)[number];

const createHexSchema = (byteCount: number) => z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));

/** A nonce of 24 bytes, a key of 32 and a tag of 16. */
const wrappedKeySchema = createHexSchema(72);

/** What a phone sends in place of its sync code: the request of `redeemSyncCode`. */
export const codeCredentialsSchema = z.object({
  /** SHA-256 of the code. */
  verifier: createHexSchema(32),
  /** Derived from the code with HKDF. Unlike `verifier`, it is in no database copy from release 1.0. */
  proof: createHexSchema(32),
});

/** The request of `createLibraryKey`. */
export const keyRegistrationSchema = codeCredentialsSchema.extend({ wrappedKey: wrappedKeySchema });

/** The request of `registerSyncCode`. It is refused unless `previousWrappedKey` is the stored one. */
export const codeRegistrationSchema = keyRegistrationSchema.extend({
  previousWrappedKey: wrappedKeySchema.nullable(),
});

export const redeemSyncCodeResponseSchema = z.object({ customToken: z.string().min(1) });

export const createLibraryKeyResponseSchema = z.object({ wrappedKey: wrappedKeySchema });

export const verifySyncSessionResponseSchema = z.object({
  /** Null until an updated phone opens an account of release 1.0. */
  wrappedKey: wrappedKeySchema.nullable(),
  status: z.object({
    serverTimeMs: z.int(),
    /** The number of tombstones ever purged. Their titles are not kept. */
    purgedCount: z.int(),
    /** The `serverUpdatedAt` of the newest purged tombstone in microseconds, or 0. */
    purgedCursor: z.int(),
  }),
});

export const findCloudCopyRequestSchema = z.object({ uid: z.string().regex(/^[A-Za-z0-9-]{1,128}$/) });

export const findCloudCopyResponseSchema = z.object({ exists: z.boolean() });

export type CodeCredentials = z.infer<typeof codeCredentialsSchema>;
export type KeyRegistration = z.infer<typeof keyRegistrationSchema>;
export type CodeRegistration = z.infer<typeof codeRegistrationSchema>;
export type VerifySyncSessionResponse = z.infer<typeof verifySyncSessionResponseSchema>;
export type AccountStatus = VerifySyncSessionResponse['status'];
