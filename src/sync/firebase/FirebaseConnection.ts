import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

/** Where the SDK sends its requests. The URLs appear in the network log. */
export interface FirebaseConnection {
  identityUrl: string;
  tokenUrl: string;
  firestoreUrl: string;
  /** Each hook runs before the first use of its instance. */
  configureAuth?: (auth: Auth) => void;
  configureFirestore?: (firestore: Firestore) => void;
}

export const DEFAULT_CONNECTION: FirebaseConnection = {
  identityUrl: 'https://identitytoolkit.googleapis.com',
  tokenUrl: 'https://securetoken.googleapis.com',
  firestoreUrl: 'https://firestore.googleapis.com',
};
