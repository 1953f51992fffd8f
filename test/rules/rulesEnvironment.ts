import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
  type TokenOptions,
} from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { buildEntry } from '../fakes/builders';

export const OWNER_UID = 'owner';
export const LIBRARY_PATH = `libraries/${OWNER_UID}`;
export const ENTRIES_PATH = `${LIBRARY_PATH}/entries`;
export const ENTRY_PATH = `${ENTRIES_PATH}/${buildEntry(1).id}`;
export const ACTIVE_LIBRARY = { codeVersion: 0, issuerSessionId: 'anonymous' };

export type TestFirestore = ReturnType<RulesTestContext['firestore']>;

export function buildDocument(overrides: Record<string, unknown> = {}): Record<string, unknown> {
  return { ...buildEntry(1), serverUpdatedAt: serverTimestamp(), ...overrides };
}

/** Rethrows every error except a refusal by the rules. */
export function getAccessResult(request: Promise<unknown>): Promise<'allowed' | 'denied'> {
  return request.then(
    () => 'allowed',
    (error: Error & { code?: string }) =>
      error.code === 'permission-denied' ? 'denied' : Promise.reject(error),
  );
}

/** Uses a project of its own, because each test starts with only the owner's library document. */
export function installRulesEnvironment() {
  let environment: RulesTestEnvironment;
  const seedDocument = (path: string, data: object) =>
    environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), path), data));

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-mitacho-rules',
      firestore: { rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8') },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocument(LIBRARY_PATH, ACTIVE_LIBRARY);
  });
  afterAll(() => environment.cleanup());

  return {
    /** A null `uid` is a client that is signed out. */
    openFirestore: (uid: string | null, claims?: TokenOptions) =>
      (uid
        ? environment.authenticatedContext(uid, claims)
        : environment.unauthenticatedContext()
      ).firestore(),
    seedDocument,
    clearDatabase: () => environment.clearFirestore(),
  };
}
