export const storage = {
  loading: 'Opening your library…',
  recovery: {
    title: 'Your library could not be opened',
    reason: {
      unreadable: 'The storage on this device did not respond. Try again, or restart the device.',
      corrupt: 'Part of the stored library is damaged.',
      newerVersion: 'It was saved by a newer version of Mitacho. Update the app to open it.',
    },
    unchanged: 'Nothing has been deleted or overwritten.',
    saveRawData: 'Save the raw data',
    saved: 'The file is ready',
    savedEntries_one: 'It holds {{count, number}} readable title, which “Import JSON” in Settings restores.',
    savedEntries_other:
      'It holds {{count, number}} readable titles, which “Import JSON” in Settings restores.',
    savedWithoutEntries: 'It holds the stored data as it is. This version could read no title from it.',
    saveFailed: 'The raw data could not be saved',
    retryFailed: 'The library still cannot be opened',
    discardFailed: 'The library could not be reset',
    startEmpty: 'Start with an empty library',
    confirmTitle: 'Start with an empty library?',
    confirmMessage:
      'The stored library is deleted from this device for good. Save the raw data first if you may want it back.',
    confirm: 'Delete and start empty',
  },
  confirmSave: {
    title: 'Did you save the file?',
    message: 'It is a backup only if you saved it or sent it somewhere.',
    saved: 'Saved',
    notSaved: 'Not saved',
  },
  writeFailure: {
    title: 'Your latest changes are not saved yet',
    message: 'Storage may be full. Free some space and keep Mitacho open; it keeps trying.',
  },
} as const;
