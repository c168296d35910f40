import type { Item } from '../../dataset';
import type { Draft } from '../draft';
import type { Fields } from '../models/model';
import { addContact, assignContact } from './company';

export interface Place {
  /** Three letters, which start the name of everything there. */
  city: string;
  name: string;
  region: string;
  address: string;
  timeZone: string;
  position: [latitude: number, longitude: number];
}

export interface Site {
  net: Draft;
  record: Item;
  /** Such as `BER1`. */
  code: string;
}

/** `copy` tells a large network's sites in one city apart. */
export function addSite(net: Draft, place: Place, copy: number, fields: Fields): Site {
  const code = `${place.city}${copy}`;
  const record = net.add('dcim/sites', {
    name: `${code} ${place.name}`,
    region: net.named('dcim/regions', place.region),
    physical_address: place.address,
    time_zone: place.timeZone,
    latitude: place.position[0],
    longitude: place.position[1],
    ...fields,
  });
  const desk = addContact(net, `${code} front desk`, 'Badges, keys and deliveries');
  const noc = net.named('tenancy/contacts', 'NOC duty desk');
  assignContact(net, record, desk, 'Site access', 'primary');
  assignContact(net, record, noc, 'Escalation', 'secondary');
  return { net, record, code };
}

export const addLocation = ({ net, record }: Site, name: string, fields?: Fields) =>
  net.add('dcim/locations', { name, site: record, ...fields });

export const addRack = ({ net, record }: Site, name: string, fields: Fields) =>
  net.add('dcim/racks', {
    name,
    site: record,
    tenant: record.tenant,
    serial: `RK${net.between(1_000_000, 9_999_999)}`,
    asset_tag: `AO-R${net.nextId('dcim/racks') + 1000}`,
    ...fields,
  });
