rules_version = '2';

// Every path without a match below is server-only: libraries/{uid} with its sync code hash,
// the catalogue index and the provider caches.
service cloud.firestore {
  match /databases/{database}/documents {
    match /libraries/{uid}/entries/{entryId} {
      allow read: if isActiveOwner(uid);
      allow create: if isActiveOwner(uid) && isValidEntry(request.resource.data, entryId);
      allow update: if isActiveOwner(uid)
        && isValidEntry(request.resource.data, entryId)
        && request.resource.data.animeId == resource.data.animeId
        && request.resource.data.updatedAt >= resource.data.updatedAt;
      // No delete: a removal is a tombstone, so that it reaches the other phones.
    }

    function isActiveOwner(uid) {
      let libraryPath = /databases/$(database)/documents/libraries/$(uid);
      return request.auth != null
        && request.auth.uid == uid
        && (!exists(libraryPath) || isActiveSession(get(libraryPath).data, request.auth.token));
    }

    // An ID token stays valid for an hour after its user is deleted or its sync code is replaced.
    // Mirrors isActiveSession in functions/src/sync/syncSession.ts.
    function isActiveSession(library, token) {
      return !('deletedAt' in library)
        && (token.get('codeVersion', 0) == library.codeVersion
          || token.get('sessionId', token.firebase.sign_in_provider) == library.issuerSessionId);
    }

    // Mirrors libraryEntrySchema in packages/core. Reading a missing field denies the request.
    function isValidEntry(entry, entryId) {
      return entry.keys().hasOnly([
          'id', 'animeId', 'status', 'watchedEpisodes', 'addedAt', 'statusChangedAt', 'completedAt',
          'updatedAt', 'deleted', 'userScore', 'inactiveReason', 'completedAtPrecision', 'serverUpdatedAt'
        ])
        && entry.id == entryId
        && entryId.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
        && isIntegerInRange(entry.animeId, 1, 2147483647)
        && entry.status in ['want', 'watching', 'completed', 'favourite']
        && isIntegerInRange(entry.watchedEpisodes, 0, 999999)
        && isTimestamp(entry.addedAt)
        && isTimestamp(entry.statusChangedAt)
        && (entry.completedAt == null || isTimestamp(entry.completedAt))
        && isTimestamp(entry.updatedAt)
        && entry.deleted is bool
        && (!('userScore' in entry) || isIntegerInRange(entry.userScore, 1, 10))
        && (!('inactiveReason' in entry) || entry.inactiveReason in ['on-hold', 'dropped'])
        && (!('completedAtPrecision' in entry) || entry.completedAtPrecision in ['day', 'month', 'year'])
        && entry.serverUpdatedAt == request.time;
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    // The format of Date.prototype.toISOString, in which string order equals time order.
    function isTimestamp(value) {
      return value is string
        && value.matches('\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d{3}Z');
    }
  }
}
