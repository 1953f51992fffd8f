import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError, onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import type { z } from 'zod';

import {
  codeCredentialsSchema,
  codeRegistrationSchema,
  findCloudCopyRequestSchema,
  keyRegistrationSchema,
  type SyncFunctionName,
} from '@mitacho/core/sync/syncProtocol';

import { deleteCloudData, findCloudCopy, finishDeletions } from './deleteCloudData';
import { expireUnusedAccounts } from './expireUnusedAccounts';
import { emptyVersion1Tombstones, purgeTombstones } from './purgeTombstones';
import { createLibraryKey, migrateCodeHashes, redeemSyncCode, registerSyncCode } from './syncCodes';
import type { SyncContext } from './SyncContext';
import { getSession, verifySyncSession } from './syncSession';
import { updateSuspensions } from './updateSuspensions';
import { logError, logInfo, runLoggedJob } from '../logger';

type SyncHandler = (context: SyncContext, request: CallableRequest<unknown>) => Promise<unknown>;

function getContext(): SyncContext {
  return { auth: getAuth(), firestore: getFirestore() };
}

function createCallable(handleRequest: SyncHandler) {
  return onCall({ maxInstances: 10, timeoutSeconds: 300, secrets: [] }, async (request) => {
    try {
      return await handleRequest(getContext(), request);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // The platform would log the message, which can quote a document path and so the uid.
      logError('Sync request failed', error);
      throw new HttpsError('unavailable', 'The sync request failed');
    }
  });
}

function parseRequest<Data>(schema: z.ZodType<Data>, request: CallableRequest<unknown>): Data {
  const result = schema.safeParse(request.data);
  if (result.success) return result.data;
  const names = result.error.issues.map(({ path }) => path.join('.') || 'data');
  throw new HttpsError('invalid-argument', `Missing or malformed: ${names.join(', ')}`);
}

/** A task that fails does not stop the others. */
async function runDailyMaintenance() {
  const context = getContext();
  const tasks = Object.entries({
    migratedCodeCount: migrateCodeHashes(context.firestore),
    deletedAccountCount: finishDeletions(context, Date.now()),
    purgedTombstoneCount: purgeTombstones(context.firestore, Date.now()),
    emptiedTombstoneCount: emptyVersion1Tombstones(context.firestore, Date.now()),
    suspendedLibraryCount: updateSuspensions(context.firestore),
    expiredAccountCount: expireUnusedAccounts(context, Date.now()),
  }).map(async ([name, task]) => [name, await task] as const);
  await Promise.allSettled(tasks);
  logInfo('Sync maintenance finished', Object.fromEntries(await Promise.all(tasks)));
}

export function createSyncFunctions() {
  const callables = {
    // Under this name a deployment replaces the function of release 1.0, which would erase the wrapped key.
    createSyncCode: createCallable((context, request) =>
      registerSyncCode(context, getSession(request), parseRequest(codeRegistrationSchema, request)),
    ),
    redeemSyncCode: createCallable((context, request) =>
      redeemSyncCode(context, parseRequest(codeCredentialsSchema, request)),
    ),
    createLibraryKey: createCallable((context, request) =>
      createLibraryKey(context, getSession(request), parseRequest(keyRegistrationSchema, request)),
    ),
    findCloudCopy: createCallable((context, request) =>
      findCloudCopy(context, parseRequest(findCloudCopyRequestSchema, request)),
    ),
    verifySyncSession: createCallable((context, request) => verifySyncSession(context, getSession(request))),
    deleteCloudData: createCallable((context, request) => deleteCloudData(context, getSession(request))),
  } satisfies Record<SyncFunctionName, unknown>;
  return {
    ...callables,
    purgeTombstones: onSchedule(
      {
        schedule: '47 4 * * *',
        timeZone: 'Asia/Tokyo',
        memory: '1GiB',
        maxInstances: 1,
        timeoutSeconds: 1_800,
        secrets: [],
      },
      () => runLoggedJob('Sync maintenance failed', runDailyMaintenance),
    ),
  };
}
