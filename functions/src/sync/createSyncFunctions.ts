import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError, onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import type { SyncFunctionName } from '@mitacho/core/sync/syncProtocol';

import { deleteCloudData, finishDeletions } from './deleteCloudData';
import { purgeTombstones } from './purgeTombstones';
import { createSyncCode, redeemSyncCode } from './syncCodes';
import type { SyncContext } from './SyncContext';
import { getSession, verifySyncSession } from './syncSession';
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

async function runDailyPurge() {
  const context = getContext();
  const accountCount = await finishDeletions(context, Date.now());
  const tombstoneCount = await purgeTombstones(context.firestore, Date.now());
  logInfo('Tombstone purge finished', { accountCount, tombstoneCount });
}

export function createSyncFunctions() {
  const callables = {
    createSyncCode: createCallable((context, request) => createSyncCode(context, getSession(request))),
    redeemSyncCode: createCallable((context, request) => redeemSyncCode(context, request.data)),
    verifySyncSession: createCallable((context, request) => verifySyncSession(context, getSession(request))),
    deleteCloudData: createCallable((context, request) => deleteCloudData(context, getSession(request))),
  } satisfies Record<SyncFunctionName, unknown>;
  return {
    ...callables,
    purgeTombstones: onSchedule(
      { schedule: '47 4 * * *', timeZone: 'Asia/Tokyo', maxInstances: 1, timeoutSeconds: 1_800, secrets: [] },
      () => runLoggedJob('Tombstone purge failed', runDailyPurge),
    ),
  };
}
