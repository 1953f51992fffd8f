export const sync = {
  title: 'Storage',
  mode: {
    local: 'Local only',
    localHint: 'Your library is kept on this phone.',
    cloud: 'Cloud sync',
    cloudHint: 'The same library on all your phones, with no sign-up.',
  },
  status: {
    connecting: 'Connecting…',
    synced: 'Synced',
    lastSynced: 'Last synced {{time}}',
    offline: 'Offline',
    pending: 'Pending {{pendingCount, number}}',
    sending: 'Sending your changes…',
    waiting: 'Your changes will be sent when you are back online.',
    error: 'Sync error',
    unsent_one: '{{count, number}} change is saved on this phone and will be sent later.',
    unsent_other: '{{count, number}} changes are saved on this phone and will be sent later.',
    signedOut: 'Cloud unavailable — stored locally',
    signedOutHint: 'This phone was signed out of sync. Your library is still here.',
    reconnect: 'Reconnect',
    conflict: 'Sync is waiting for your choice',
    choose: 'Choose which to keep',
    missing: 'Titles are missing from the cloud',
    missingHint_one:
      'The cloud no longer has {{count, number}} of your titles. It is safe on this phone. Upload it to resume sync.',
    missingHint_other:
      'The cloud no longer has {{count, number}} of your titles. They are safe on this phone. Upload them to resume sync.',
    mayBeRemovedHint_one:
      'The cloud no longer has {{count, number}} of your titles. You may have removed it on another phone more than 30 days ago. Upload or remove it to resume sync.',
    mayBeRemovedHint_other:
      'The cloud no longer has {{count, number}} of your titles. You may have removed them on another phone more than 30 days ago. Upload or remove them to resume sync.',
    removeMissing: 'Remove from this phone too',
    upload: 'Upload from this phone',
    incomplete: 'Some titles are not synced',
    moreTitles: 'and {{titleCount, number}} more',
    review: 'Review',
  },
  blocked: {
    refused_one:
      'The sync service refused {{count, number}} title. Your change is saved on this phone and will be sent again later.',
    refused_other:
      'The sync service refused {{count, number}} titles. Your changes are saved on this phone and will be sent again later.',
    unreadable_one:
      'This version of the app cannot read {{count, number}} title in the cloud. An update may fix this.',
    unreadable_other:
      'This version of the app cannot read {{count, number}} titles in the cloud. An update may fix this.',
    libraryFull_one: '{{count, number}} title stays in the cloud only, because this library is full.',
    libraryFull_other: '{{count, number}} titles stay in the cloud only, because this library is full.',
    otherTitles: 'All other titles are synced.',
  },
  resume: {
    title: 'Send this phone’s changes?',
    message: 'These changes have not been sent yet. They will apply to the cloud and to your other phones.',
    removed_one: '{{count, number}} title will be removed',
    removed_other: '{{count, number}} titles will be removed',
    changed_one: '{{count, number}} title will be changed',
    changed_other: '{{count, number}} titles will be changed',
    added_one: '{{count, number}} title will be added',
    added_other: '{{count, number}} titles will be added',
    action: 'Send and sync',
  },
  setup: {
    stored: 'The cloud stores your titles with their status, progress, score and dates.',
    encrypted: 'Notes, tags and watch history are encrypted on this phone. Only your sync code unlocks them.',
    upload: 'Upload this library',
    uploadHint: 'The cloud copy was deleted or cannot be found. Start a new one from this phone.',
    notStored: 'No name, email or password. A sync code links your phones.',
    start: 'Start syncing',
    join: 'I have a sync code',
    codeRevoked: 'This phone has no working sync code',
    codeRevokedHint:
      'The code was replaced, or the cloud data was deleted. Enter the new code, or start again from this phone’s library.',
  },
  join: {
    title: 'Enter a sync code',
    rowHint: 'Join the library of another phone.',
    message:
      'Your other phone shows it under Settings → Sync code. The titles on this phone are added to that library.',
    existingCloudCopy: 'This phone already has a cloud copy',
    existingCloudCopyHint:
      'Another code leaves that copy in the cloud. If no other phone uses it, delete it first.',
    action: 'Join',
    invalidCharacter: 'A sync code never contains “{{character}}”.',
    invalidLength: 'A sync code has {{expectedLength}} letters and digits. This one has {{length}}.',
  },
  code: {
    title: 'Sync code',
    rowHint: 'Link another phone, or recover a lost one.',
    usage: 'On your other phone, choose Cloud sync, then “I have a sync code”.',
    securityHint:
      'Keep a copy somewhere private. It restores your library if you lose this phone, and anyone who has it can read and change your library.',
    copy: 'Copy code',
    copied: 'Copied',
    copyFailed: 'The code could not be copied. Select it, or write it down.',
    missing: 'This phone does not have the current code. Look it up on another phone, or replace it.',
    unconfirmed: 'Replacing the code was interrupted',
    unconfirmedHint: 'The code may already be {{code}}. Keep both until this phone has synced again.',
    replace: 'Replace code',
    replaceTitle: 'Replace the sync code?',
    replaceMessage:
      'The old code stops working and your other phones are signed out. They keep their libraries, and can join again with the new code.',
  },
  conflict: {
    title: 'Which version should be kept?',
    summary_one: '{{count, number}} title differs between this phone and the cloud.',
    summary_other: '{{count, number}} titles differ between this phone and the cloud.',
    hint: 'A score, date, tag or note that only one side has is kept either way. No title is removed.',
    cloud: 'Cloud',
    phone: 'This phone',
    selectAll: {
      label: 'Choice for all titles',
      further: 'Further progress',
      phone: 'This phone',
      cloud: 'Cloud',
    },
    action: 'Merge libraries',
  },
  unlink: {
    action: 'Unlink this phone',
    rowHint: 'Forget the sync code, and keep the library.',
    title: 'Unlink this phone?',
    message:
      'This phone stops syncing and forgets the code below, so note it down first. Your library stays on this phone and in the cloud.',
    confirm: 'Unlink',
    unsent_one: '{{count, number}} title has unsent changes',
    unsent_other: '{{count, number}} titles have unsent changes',
    unsentHint: 'They stay on this phone, and will not reach your other phones.',
  },
  deletion: {
    action: 'Delete cloud data',
    pausedHint: 'A copy from when sync was on is still in the cloud.',
    title: 'Delete cloud data?',
    message:
      'The cloud copy and its sync code are deleted for good, and sync stops on all your phones. Each phone keeps its own library.',
    done: 'Cloud data deleted',
    doneHint: 'Your library is still on this phone.',
  },
  errors: {
    offline: 'This needs a connection. Try again when you are online.',
    unreachable: 'The sync service could not be reached.',
    busy: 'The sync service is busy. Try again in a while.',
    refused: 'The sync service refused the request.',
    signedOut: 'This phone no longer has access. The cloud data was deleted, or its sync code was replaced.',
    unknownCode: 'No library has this code. Check it for typing mistakes, and that it has not been replaced.',
    codeRequired:
      'This phone no longer has the sync code, which unlocks your library. Enter it under “Enter a sync code”, or replace it under “Sync code”.',
    keyUnavailable:
      'The cloud copy is encrypted, so replacing its code needs the current one. If no phone has it, delete the cloud data and start syncing again from this phone’s library.',
    suspended:
      'Sync is suspended because the cloud copy is over the size limit. Delete the cloud data and start syncing again.',
    invalidData: 'The cloud holds data that this version cannot read. Please update the app.',
    unexpected: 'Something went wrong with sync. Your library has not been changed.',
  },
} as const;
