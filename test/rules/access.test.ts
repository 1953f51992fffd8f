import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';

import {
  ACTIVE_LIBRARY,
  buildDocument,
  ENTRIES_PATH,
  ENTRY_PATH,
  getAccessResult,
  installRulesEnvironment,
  LIBRARY_PATH,
  OWNER_UID,
  type TestFirestore,
} from './rulesEnvironment';
import { buildEntry } from '../fakes/builders';

const OWNER_OPERATIONS = ['get', 'list', 'listChanges', 'create', 'update'];
const CALLERS = [
  ['the owner', OWNER_UID],
  ['another user', 'other'],
  ['a signed-out client', null],
] as const;

const { openFirestore, seedDocument, clearDatabase } = installRulesEnvironment();

async function findAllowedOperations(operations: Record<string, () => Promise<unknown>>) {
  const allowedNames: string[] = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    if ((await getAccessResult(runOperation())) === 'allowed') allowedNames.push(name);
  }
  return allowedNames;
}

async function findAllowedEntryOperations(firestore: TestFirestore) {
  await seedDocument(ENTRY_PATH, buildDocument());
  const entries = collection(firestore, ENTRIES_PATH);
  const newEntry = buildEntry(2);
  return findAllowedOperations({
    get: () => getDoc(doc(firestore, ENTRY_PATH)),
    list: () => getDocs(entries),
    listChanges: () => getDocs(query(entries, where('serverUpdatedAt', '>', Timestamp.fromMillis(0)))),
    listGroup: () => getDocs(collectionGroup(firestore, 'entries')),
    filterGroup: () => getDocs(query(collectionGroup(firestore, 'entries'), where('animeId', '==', 1))),
    create: () => setDoc(doc(entries, newEntry.id), buildDocument(newEntry)),
    update: () => setDoc(doc(firestore, ENTRY_PATH), buildDocument({ status: 'watching' })),
    delete: () => deleteDoc(doc(firestore, ENTRY_PATH)),
  });
}

describe('entries', () => {
  it.each(CALLERS)('gives %s only its own access', async (_caller, uid) => {
    expect(await findAllowedEntryOperations(openFirestore(uid))).toEqual(
      uid === OWNER_UID ? OWNER_OPERATIONS : [],
    );
  });

  it('gives a role claim no access', async () => {
    expect(await findAllowedEntryOperations(openFirestore('other', { admin: true, role: 'admin' }))).toEqual(
      [],
    );
  });

  it('gives no access without a library document', async () => {
    await clearDatabase();
    expect(await findAllowedEntryOperations(openFirestore(OWNER_UID))).toEqual([]);
  });

  it('allows only reads of a suspended library', async () => {
    await seedDocument(LIBRARY_PATH, { ...ACTIVE_LIBRARY, suspendedAt: serverTimestamp() });
    expect(await findAllowedEntryOperations(openFirestore(OWNER_UID))).toEqual([
      'get',
      'list',
      'listChanges',
    ]);
  });

  const anonymous = { firebase: { sign_in_provider: 'anonymous' } } as const;
  const firstCode = { codeVersion: 0, issuerSessionId: 'anonymous' };
  const replacedByFirstPhone = { codeVersion: 1, issuerSessionId: 'anonymous' };
  const replacedByJoinedPhone = { codeVersion: 1, issuerSessionId: 'b' };

  it.each([
    ['allows the first phone', firstCode, anonymous],
    ['allows a joined phone', firstCode, { codeVersion: 0, sessionId: 'b' }],
    ['allows the first phone after it replaced the code', replacedByFirstPhone, anonymous],
    [
      'allows a joined phone after it replaced the code',
      replacedByJoinedPhone,
      { codeVersion: 0, sessionId: 'b' },
    ],
    [
      'allows a phone that joined with the new code',
      replacedByJoinedPhone,
      { codeVersion: 1, sessionId: 'c' },
    ],
    ['denies the first phone after another replaced the code', replacedByJoinedPhone, anonymous],
    [
      'denies a phone that joined with the old code',
      replacedByFirstPhone,
      { codeVersion: 0, sessionId: 'b' },
    ],
    [
      'denies a password linked under the old code',
      replacedByFirstPhone,
      { firebase: { sign_in_provider: 'password' } },
    ],
    ['denies the valid token of a deleted account', { deletedAt: serverTimestamp() }, anonymous],
  ] as const)('%s', async (description, library, claims) => {
    await seedDocument(LIBRARY_PATH, library);
    const expectedOperations = description.startsWith('allows') ? OWNER_OPERATIONS : [];
    expect(await findAllowedEntryOperations(openFirestore(OWNER_UID, claims))).toEqual(expectedOperations);
  });
});

describe.each(CALLERS)('server-only paths, as %s', (_caller, uid) => {
  it.each([
    LIBRARY_PATH,
    `${LIBRARY_PATH}/entitlements/premium`,
    `${ENTRY_PATH}/entries/nested`,
    'catalogue/manifest',
    'catalogueChunks/0',
    'providerCache/detail',
    `roles/${OWNER_UID}`,
    `users/${OWNER_UID}`,
    `users/${OWNER_UID}/entries/${buildEntry(1).id}`,
  ])('denies every operation on %s', async (path) => {
    const firestore = openFirestore(uid);
    const reference = doc(firestore, path);
    expect(await getAccessResult(setDoc(reference, buildDocument()))).toBe('denied');
    await seedDocument(path, ACTIVE_LIBRARY);
    const allowedNames = await findAllowedOperations({
      get: () => getDoc(reference),
      list: () => getDocs(reference.parent),
      listGroup: () => getDocs(collectionGroup(firestore, reference.parent.id)),
      update: () => setDoc(reference, { role: 'admin', isPremium: true }, { merge: true }),
      delete: () => deleteDoc(reference),
    });
    expect(allowedNames).toEqual([]);
  });
});
