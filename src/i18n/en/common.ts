export const common = {
  appName: 'Rackpocket',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  retry: 'Retry',
  loading: 'Loading',
  cached: 'Cached · {{time}}',
  cannotOpen: 'Nothing on this phone can open that link',
  tabs: { Browse: 'Browse', Search: 'Search', Bookmarks: 'Bookmarks', Settings: 'Settings' },
  crashed: {
    title: 'This screen ran into a problem',
    advice: 'Nothing was changed on your server, and nothing was reported to anyone.',
  },
  storageUnreadable: {
    title: 'Saved data could not be read',
    advice: 'Nothing was changed. Make sure that the phone is unlocked, then try again.',
  },
  storageUnwritable: {
    title: 'Could not save on this phone',
    advice: 'Nothing was changed. Free some storage, then try again.',
  },
} as const;
