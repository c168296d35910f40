import type { Item } from '../../dataset';
import { slugOf, type Draft } from '../draft';
import { choice } from '../models/choices';

export const DOMAIN = 'alderwick.example.test';

const REGIONS = {
  Europe: { France: [], Germany: ['Berlin', 'Hamburg'], Norway: [], 'United Kingdom': [] },
  Americas: { Canada: [], 'United States': ['Colorado', 'Illinois', 'Washington'] },
};

const TAGS = [
  ['Business critical', 'f44336', 'An outage stops sales'],
  ['Card data', '673ab7', 'In scope for the card payment audit'],
  ['Refresh due', 'ffc107', 'To be replaced in the next budget year'],
  ['Remote hands', '009688', 'The site’s own staff may work on it'],
];

const TENANTS = [
  ['Alderwick IT', 'Shared infrastructure of Alderwick Outfitters'],
  ['Alderwick Online', 'The web shop'],
  ['Alderwick Retail', 'Stores, offices and warehouses'],
];

const RACK_ROLES = { Network: '3f51b5', Servers: '4caf50', 'Comms cabinet': 'ff9800' };

export const tags = (net: Draft, ...names: string[]) =>
  names.map(name => net.named('extras/tags', name));

export const addContact = (net: Draft, name: string, title: string) =>
  net.add('tenancy/contacts', {
    name,
    title,
    // A range that is set aside for fiction.
    phone: `+44 20 7946 0${net.between(100, 999)}`,
    email: `${slugOf(name)}@${DOMAIN}`,
  });

export function assignContact(net: Draft, to: Item, contact: Item, role: string, priority: string) {
  net.add('tenancy/contact-assignments', {
    ...net.anyLink('object', to),
    contact,
    role: net.named('tenancy/contact-roles', role),
    priority: choice(priority),
  });
}

/** How Alderwick Outfitters, a made-up retailer, sorts its places and its people. */
export function addCompany(net: Draft) {
  for (const [name, countries] of Object.entries(REGIONS)) {
    const continent = net.add('dcim/regions', { name });
    for (const [country, states] of Object.entries(countries)) {
      const parent = net.add('dcim/regions', { name: country, parent: continent });
      states.forEach(state => net.add('dcim/regions', { name: state, parent }));
    }
  }
  for (const name of ['Branches', 'Data centres']) net.add('dcim/site-groups', { name });
  for (const [name, color] of Object.entries(RACK_ROLES)) {
    net.add('dcim/rack-roles', { name, color });
  }
  for (const [name, color, description] of TAGS) {
    net.add('extras/tags', { name, color, description });
  }
  const group = net.add('tenancy/tenant-groups', { name: 'Business units' });
  for (const [name, description] of TENANTS) {
    net.add('tenancy/tenants', { name, description, group });
  }
  for (const name of ['Escalation', 'Site access']) net.add('tenancy/contact-roles', { name });
  addContact(net, 'NOC duty desk', 'Network operations, all hours');
  net.add('virtualization/cluster-types', { name: 'KVM' });
}
