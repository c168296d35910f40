export const settings = {
  server: 'Active server',
  serverVersion: 'NetBox version',
  user: 'NetBox user',
  serversNote: 'Add, switch, edit or delete',
  subscription: 'Subscription',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  storedData: 'On this phone',
  clearCache: {
    title: 'Clear the cache?',
    message:
      'Saved records and images are removed, so they no longer open offline. Your servers and your purchase stay.',
    confirmLabel: 'Clear cache',
  },
  cacheCleared: 'Cache cleared',
  deleteProfiles: {
    title: 'Delete every profile?',
    message:
      'All servers, their tokens, and their saved records and images are removed from this phone. Your purchase stays.',
    confirmLabel: 'Delete all profiles',
  },
  notRemoved: 'That could not be removed from this phone. Try again.',
  about: 'About',
  appVersion: 'App version',
} as const;
