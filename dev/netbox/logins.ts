export interface Login {
  token: string;
  /** What it is for, as the preview lists it. */
  about: string;
  user: { id: number; username: string; superuser?: boolean; reads?: string[] };
  mayWrite: boolean;
  expiresInDays?: number;
  /** What NetBox answers where it rejects the token. */
  rejection?: string;
}

const TEN_TYPES = [
  'circuits/circuits',
  ...['interfaces', 'cables', 'devices', 'racks', 'sites', 'locations'].map(name => `dcim/${name}`),
  ...['prefixes', 'ip-addresses', 'vlans'].map(name => `ipam/${name}`),
];

const login = (key: string, about: string, differences: Partial<Login> = {}): Login => ({
  token: `nbt_${key.padEnd(12, '0')}.${`${key}TestSecret`.padEnd(40, '0')}`,
  about,
  user: { id: 7, username: 'field' },
  mayWrite: true,
  ...differences,
});

/** The tokens that the stand-in knows. They open nothing else. */
export const LOGINS = {
  field: login('field', 'reads everything, and may change bookmarks'),
  'read-only': login('readonly', 'reads everything, and may not write', { mayWrite: false }),
  'ten-types': login('tentypes', 'reads only the ten main types', {
    user: { id: 8, username: 'ten-types', reads: TEN_TYPES },
  }),
  'racks-only': login('racksonly', 'reads only racks', {
    user: { id: 9, username: 'racks-only', reads: ['dcim/racks'] },
  }),
  admin: login('admin', 'a superuser', { user: { id: 1, username: 'admin', superuser: true } }),
  expired: login('expired', 'has expired', { expiresInDays: -1, rejection: 'Token expired' }),
  expiring: login('expiring', 'expires in six days', { expiresInDays: 6 }),
  disabled: login('disabled', 'is disabled', { rejection: 'Token disabled' }),
  'other-network': login('othernetwork', 'is not allowed from this address', {
    rejection: 'Source IP 127.0.0.1 is not permitted to authenticate using this token.',
  }),
  v1: login('v1', 'is a v1 token, which the app does not take', { token: '1'.repeat(40) }),
};

export const mayRead = ({ user }: Login, endpoint: string) =>
  user.reads?.includes(endpoint) ?? true;
