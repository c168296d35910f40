export const search = {
  prompt: {
    title: 'Find any record',
    advice:
      'Type two or more characters of a name, serial or label, an IP or MAC address, or a cable’s number, such as #130.',
  },
  searching: 'Searching',
  allLocked: {
    title: 'Your token cannot read any searchable type',
    advice: 'Ask your NetBox administrator for permission to view them.',
  },
} as const;
