import type { FirebaseApp } from 'firebase/app';
import {
  deleteUser,
  initializeAuth,
  onIdTokenChanged,
  type Persistence,
  signInAnonymously,
  signInWithCustomToken,
  signOut,
  type User,
} from 'firebase/auth';

import type { NetworkLog } from '@/services/networkLog';

import type { FirebaseConnection } from './FirebaseConnection';

export interface FirebaseSessionOptions {
  app: FirebaseApp;
  persistence: Persistence;
  connection: FirebaseConnection;
  networkLog: NetworkLog;
}

/** Firebase Authentication, with its requests recorded. Their bodies hold tokens and are left out. */
export function createFirebaseSession({ app, persistence, connection, networkLog }: FirebaseSessionOptions) {
  // Unlike getAuth, initializeAuth adds no popup resolver, which would load a script from Google.
  const auth = initializeAuth(app, { persistence });
  connection.configureAuth?.(auth);

  const recordRequest = (url: string) =>
    networkLog.recordRequest({ purpose: 'syncSignIn', method: 'POST', url });
  const recordAccountRequest = (action: string) =>
    recordRequest(`${connection.identityUrl}/v1/accounts:${action}`);

  // The SDK sends two requests by itself: a lookup of each new or restored user, and a token refresh.
  let previousUser: User | null = null;
  onIdTokenChanged(auth, (user) => {
    if (user && user === previousUser) recordRequest(`${connection.tokenUrl}/v1/token`);
    else if (user) recordAccountRequest('lookup');
    previousUser = user;
  });

  return {
    async getUid(this: void) {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    async createUser() {
      // signInAnonymously would return the current anonymous user instead of a new one.
      await signOut(auth);
      recordAccountRequest('signUp');
      return (await signInAnonymously(auth)).user;
    },
    async deleteUser(user: User) {
      recordAccountRequest('delete');
      await deleteUser(user);
    },
    async signIn(customToken: string) {
      recordAccountRequest('signInWithCustomToken');
      return (await signInWithCustomToken(auth, customToken)).user;
    },
    signOut: () => signOut(auth),
  };
}
