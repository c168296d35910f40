export const servers = {
  title: 'Servers',
  setup: 'Server Setup',
  add: 'Add server',
  edit: 'Edit server',
  prompt: 'Connect to your NetBox. It has to run 4.6.0 or a later 4.x, over HTTPS.',
  name: 'Name',
  nameExample: 'Production',
  url: 'Server URL',
  urlExample: 'https://netbox.example.com',
  token: 'API token',
  tokenExample: 'nbt_…',
  tokenSaved: 'Saved',
  tokenNote: 'Kept in this phone’s secure store, and sent only to this server.',
  tokenKept: 'Leave it empty to keep the saved token.',
  paste: 'Paste',
  nothingToPaste: 'There is nothing to paste',
  show: 'Show',
  hide: 'Hide',
  testAndSave: 'Test & Save',
  steps: { server: 'Server reached', version: 'Version', user: 'User' },
  stepStates: { passed: 'passed', failed: 'failed', running: 'checking', waiting: 'not checked' },
  faults: {
    name: {
      length: { title: 'A name takes 1 to 40 characters', advice: 'Production or Lab will do.' },
      token: { title: 'That looks like a token', advice: 'It belongs in the last field.' },
    },
    url: {
      empty: {
        title: 'Enter the server’s address',
        advice: 'The address of any NetBox page will do.',
      },
      insecure: {
        title: 'HTTPS required',
        advice: 'Use the server’s https:// address. Anything else would expose your token.',
      },
      credentials: {
        title: 'The address holds a user name or password',
        advice: 'Remove everything from after https:// up to the @. The token signs you in.',
      },
      nonAscii: {
        title: 'The host name has letters outside ASCII',
        advice: 'Enter it in its xn-- form.',
      },
      token: {
        title: 'That looks like a token',
        advice: 'It belongs in the next field. This one takes the server’s address.',
      },
      malformed: {
        title: 'That is not a web address',
        advice: 'It should read like https://netbox.example.com, with an IPv6 address in brackets.',
      },
    },
    token: {
      empty: { title: 'Enter the token', advice: 'A whole v2 token reads nbt_<key>.<secret>.' },
      newAddress: {
        title: 'Enter the token again',
        advice: 'The saved token is never sent to a changed address.',
      },
      gone: {
        title: 'This server’s token is no longer on this phone',
        advice: 'Enter it again, or make a new one in NetBox.',
      },
    },
  },
  help: {
    title: 'How to make a token',
    where:
      'In NetBox, open your user menu, then API Tokens, and add a v2 token. Copy all of it at once: NetBox does not show it again.',
    write: 'Tick Write enabled if you want to change bookmarks. The app writes nothing else.',
    permissions: 'The token’s user needs the view permission on these types, and no other action:',
    features: [
      {
        feature: 'Browse and search',
        types:
          'Site, location, rack, device, interface, cable, circuit, prefix, IP address and VLAN',
      },
      { feature: 'The whole hierarchy', types: 'Region and VLAN group' },
      { feature: 'Custom-field labels', types: 'Custom field and custom field choice set' },
      { feature: 'Images', types: 'Image attachment' },
      { feature: 'Rack elevations', types: 'Device role, device type and rack reservation' },
      { feature: 'Cable paths', types: 'Front port, rear port and circuit termination' },
      { feature: 'Prefix utilisation', types: 'IP range' },
      { feature: 'Any other link or section', types: 'Its own type, such as contact or tenant' },
    ],
  },
  discard: {
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
    confirmLabel: 'Discard',
  },
  active: 'Active',
  switch: 'Switch',
  switcherHint: 'Opens the list of servers',
  connectedAs: 'NetBox {{version}} · {{username}}',
  lastConnected: 'Last connected {{time}}',
  mayWrite: 'Token may change bookmarks',
  readOnly: 'Token is read-only',
  noExpiry: 'No expiry',
  expires: 'Token expires on {{date}}',
  expired: 'Token expired on {{date}}',
  renewToken: 'Make a new one in NetBox.',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage:
    'Its token and everything cached from it are removed from this phone. The server is not changed.',
  startOver: 'Start over',
  startOverTitle: 'Delete the saved servers?',
  startOverMessage:
    'Their tokens and everything cached are removed from this phone. Your purchase is kept.',
} as const;
