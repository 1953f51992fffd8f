rules_version = '2';

// Every path without a match below is server-only: libraries/{uid} with its code hashes and wrapped key,
// the catalogue index and the provider caches.
service cloud.firestore {
  match /databases/{database}/documents {
    match /libraries/{uid}/entries/{entryId} {
      allow read: if isActiveOwner(uid);
      allow create: if canWrite(uid) && isValidEntry(request.resource.data, entryId);
      allow update: if canWrite(uid)
        && isValidEntry(request.resource.data, entryId)
        && isSuccessor(request.resource.data, resource.data);
      // No delete: a removal is a tombstone, so that it reaches the other phones.
    }

    // Reading a missing library document denies the request.
    function getLibrary(uid) {
      return get(/databases/$(database)/documents/libraries/$(uid)).data;
    }

    function isActiveOwner(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && isActiveSession(getLibrary(uid), request.auth.token);
    }

    function canWrite(uid) {
      return isActiveOwner(uid) && !('suspendedAt' in getLibrary(uid));
    }

    // An ID token stays valid for an hour after its user is deleted or its sync code is replaced.
    // Mirrors isActiveSession in functions/src/sync/syncSession.ts.
    function isActiveSession(library, token) {
      return !('deletedAt' in library)
        && (token.get('codeVersion', 0) == library.codeVersion
          || token.get('sessionId', token.firebase.sign_in_provider) == library.issuerSessionId);
    }

    // An older app cannot erase what it does not know, and no phone overwrites a revision that it has not read.
    // The write time of a version 1 document stands for its revision.
    function isSuccessor(entry, storedEntry) {
      return entry.animeId == storedEntry.animeId
        && entry.updatedAt >= storedEntry.updatedAt
        && entry.get('schemaVersion', 1) >= storedEntry.get('schemaVersion', 1)
        && (isVersion1(entry)
          || entry.revision == storedEntry.get('revision', storedEntry.serverUpdatedAt.toMillis()) + 1);
    }

    // Mirrors libraryEntrySchema in packages/core. Reading a missing field denies the request.
    function isValidEntry(entry, entryId) {
      return entry.keys().hasOnly([
          'id', 'animeId', 'status', 'watchedEpisodes', 'addedAt', 'statusChangedAt', 'completedAt',
          'updatedAt', 'deleted', 'userScore', 'inactiveReason', 'completedAtPrecision', 'serverUpdatedAt',
          'schemaVersion', 'revision', 'encryptedFields'
        ])
        && (isVersion1(entry) || isVersion2(entry))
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

    function isVersion1(entry) {
      return !entry.keys().hasAny(['schemaVersion', 'revision', 'encryptedFields']);
    }

    // encryptedFields is a nonce of 24 bytes, the padded fields and a tag of 16 bytes.
    function isVersion2(entry) {
      return entry.schemaVersion == 2
        && isIntegerInRange(entry.revision, 1, 9007199254740991)
        && entry.encryptedFields is bytes
        && isIntegerInRange(entry.encryptedFields.size(), 296, 983080)
        && entry.encryptedFields.size() % 256 == 40
        && (entry.deleted == false || isEmptyTombstone(entry));
    }

    // Mirrors createTombstone in packages/core.
    function isEmptyTombstone(entry) {
      return entry.status == 'want'
        && entry.watchedEpisodes == 0
        && entry.addedAt == '1970-01-01T00:00:00.000Z'
        && entry.statusChangedAt == entry.addedAt
        && entry.completedAt == null
        && !entry.keys().hasAny(['userScore', 'inactiveReason', 'completedAtPrecision']);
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
