export const bookmarks = {
  add: 'Add bookmark',
  remove: 'Remove bookmark',
  none: { title: 'No bookmarks yet', advice: 'Tap the star on any record to keep it here.' },
  swipeHint: 'Swipe a bookmark to the left to delete it.',
  offlineHint: 'Bookmarks cannot be changed until the server can be reached.',
  readOnly: 'Your token may not write. Tick Write enabled on it in NetBox to change bookmarks.',
  unchanged: 'Bookmark not changed. {{cause}}.',
} as const;
