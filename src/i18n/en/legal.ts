export const legal = {
  terms: {
    title: 'Terms',
    parts: [
      {
        heading: 'What you buy',
        body: 'The use of Rackpocket on the devices of your store account. It includes no NetBox server: you need your own, version 4.6.0 or a later 4.x, over HTTPS, and the right to read it.',
      },
      {
        heading: 'Subscriptions',
        body: 'Monthly and Annual are charged to your store account and renew until you cancel them there, at least 24 hours before the period ends. A free trial becomes a paid subscription in the same way. Deleting the app does not cancel anything.',
      },
      {
        heading: 'Lifetime',
        body: 'One payment, with no renewal. Buying it does not cancel a subscription that you already have.',
      },
      {
        heading: 'Refunds and checks',
        body: 'The store handles payments and refunds under its own terms. The app has to reach the store once in 7 days to confirm your purchase.',
      },
      {
        heading: 'No warranty',
        body: 'The app shows what your server holds, or a saved copy marked Cached. Check before you act on it. As far as the law allows, it is provided as it is. Your rights as a consumer are not affected.',
      },
      {
        heading: 'NetBox',
        body: 'Rackpocket is independent. It is not made or endorsed by the NetBox project or by NetBox Labs.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    parts: [
      {
        heading: 'We collect nothing',
        body: 'Rackpocket has no server, account, advertising, analytics, crash reporting or remote logging.',
      },
      {
        heading: 'Your server',
        body: 'The phone talks straight to the NetBox server that you enter, and sends your token to that address alone. Where your server keeps images on another host, they are fetched from there without the token. The only thing that the app writes is your own bookmarks.',
      },
      {
        heading: 'On this phone',
        body: 'Tokens are kept in the secure store. Your servers’ names and addresses, and the records and images that you have opened, are kept in the app’s own storage. Those stay out of backups, and a token cannot be restored to another phone. Settings can remove all of it.',
      },
      {
        heading: 'The store',
        body: 'Apple or Google handles your purchase under its own privacy policy. It never receives your token, your server’s address or any record.',
      },
    ],
  },
  licences: {
    title: 'Licences',
    parts: [
      {
        heading: 'IBM Plex Sans and IBM Plex Mono',
        body: 'Copyright IBM Corp., with the reserved font name “Plex”. Used under the SIL Open Font License 1.1.',
      },
      {
        heading: 'Material Symbols',
        body: 'Copyright Google LLC. Used under the Apache License 2.0.',
      },
    ],
  },
} as const;
