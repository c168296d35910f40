export const access = {
  tagline: 'Your NetBox, at the rack',
  points: {
    find: 'Find a device, a cable’s far end or an address’s owner with one hand, even on a poor signal.',
    private: 'Read-only, and straight from this phone to your server. No relay and no tracking.',
    needs: 'Needs your own NetBox 4.6+ (4.x) over HTTPS, and an API token for it.',
  },
  choose: 'Plans',
  plans: {
    monthly: { name: 'Monthly', charge: '{{price}} a month' },
    annual: { name: 'Annual', charge: '{{price}} a year' },
    lifetime: { name: 'Lifetime', charge: 'Pay once. It does not renew.' },
  },
  periods: {
    day_one: '{{count}} day',
    day_other: '{{count}} days',
    week_one: '{{count}} week',
    week_other: '{{count}} weeks',
    month_one: '{{count}} month',
    month_other: '{{count}} months',
    year_one: '{{count}} year',
    year_other: '{{count}} years',
  },
  trial: 'Free trial for {{length}}, then {{charge}}',
  saving: 'Save {{percent}}%',
  planMissing: 'The store does not offer this plan right now',
  purchase: 'Purchase',
  restore: 'Restore',
  renewal:
    'Monthly and Annual renew until cancelled. Cancel in your store account at least 24 hours before a trial or a period ends, and you are not charged for the next.',
  outcomes: {
    pending: {
      title: 'Waiting for approval',
      advice: 'The store has yet to complete the payment. Rackpocket opens by itself once it has.',
    },
    failed: {
      title: 'The purchase did not go through',
      advice: 'Check your connection and your store account’s payment method, then try again.',
    },
    restored: { title: 'Your purchase is restored', advice: 'Rackpocket is ready to use.' },
    nothingToRestore: {
      title: 'Nothing to restore',
      advice: 'This store account has no active purchase. Is it the one that you bought with?',
    },
    unreachable: {
      title: 'The store cannot be reached',
      advice: 'Connect to the internet, then try again.',
    },
    lapsed: {
      title: 'Your plan has ended',
      advice: 'Your servers are still saved on this phone. Choose a plan to carry on.',
    },
  },
  unconfirmed: {
    title: 'Reconnect to confirm your purchase',
    advice:
      'Do not buy again. Rackpocket has to reach the store once in 7 days. Connect to the internet, check this phone’s date, and it opens.',
  },
  plan: 'Plan',
  inTrial: 'Trial',
  trialUntil: 'Free until {{date}}',
  paidUntil: 'Paid until {{date}}',
  manage: 'Manage subscription',
  restorePurchases: 'Restore purchases',
} as const;
