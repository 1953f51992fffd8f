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
  },
  setup: {
    stored: 'The cloud stores your titles with their status, progress, score and dates.',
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
    replace: 'Replace code',
    replaceTitle: 'Replace the sync code?',
    replaceMessage:
      'The old code stops working and your other phones are signed out. They keep their libraries, and can join again with the new code.',
  },
  conflict: {
    title: 'Which version should be kept?',
    summary_one: '{{count, number}} title differs between this phone and the cloud.',
    summary_other: '{{count, number}} titles differ between this phone and the cloud.',
    otherTitles: 'All other titles from both sides are kept.',
    cloud: 'Keep the cloud version',
    cloudHint: 'This phone takes what your other phones recorded, removals included.',
    phone: 'Keep this phone’s version',
    phoneHint: 'Your other phones take what this phone recorded.',
    action: 'Merge libraries',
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
      'Sync is suspended because the cloud copy is far over the title limit. Delete the cloud data and start syncing again.',
    invalidData: 'The cloud holds data that this version cannot read. Please update the app.',
    unexpected: 'Something went wrong with sync. Your library has not been changed.',
  },
} as const;
