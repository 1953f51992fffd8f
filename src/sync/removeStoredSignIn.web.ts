/** Firebase keeps the sign-in in localStorage, and its dates of use in a database of its own. */
export function removeStoredSignIn(): Promise<void> {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith('firebase:')) localStorage.removeItem(key);
  }
  indexedDB.deleteDatabase('firebase-heartbeat-database');
  return Promise.resolve();
}
