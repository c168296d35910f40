export const search = {
  prompt: {
    title: 'Find any record',
    advice:
      'Type two or more characters of a name, serial or label, an IP or MAC address, or a cable’s number, such as #130.',
  },
  searching: 'Searching',
} as const;
