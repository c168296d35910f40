import { kindOf } from '../../src/netbox/kinds';
import { objectTypeOf } from '../../src/netbox/kinds/objectType';
import { recordDetail } from '../../src/netbox/records/detail';
import { hierarchy } from '../../src/netbox/records/hierarchy';
import type { RecordRef } from '../../src/netbox/records/model';
import type { Api } from '../../src/netbox/resource';
import { at, findRecord, type Dataset } from '../netbox/dataset';
import { readJson } from '../netbox/recording';
import { recordsByPath, scroll } from './browse';
import { check, difference, type Checks } from './result';

const PLACES = ['dcim/regions', 'dcim/sites', 'dcim/locations'];
const PLACED = [...PLACES, 'dcim/racks', 'dcim/devices', 'dcim/interfaces'];

/** Holds the app against what NetBox's own models work out, as a recording's `computed/` has it. */
export async function* checkComputed(api: Api, data: Dataset, folder: string): Checks {
  const computed = <T>(name: string) =>
    readJson(folder, 'computed', `${name}.json`) as Record<string, T | undefined>;

  async function crumbsOf(ref: RecordRef, types: string[]) {
    const crumbs = await api.read(hierarchy(await api.read(recordDetail(ref))));
    return crumbs.filter(crumb => types.includes(crumb.type));
  }

  async function relatedIds(ref: RecordRef, type: string) {
    const { relations } = await api.read(recordDetail(ref));
    const relation = relations.find(one => one.type === type);
    return relation ? (await scroll(api, relation)).map(row => row.id) : [];
  }

  const ancestors = computed<string[]>('ancestors');
  const placed = recordsByPath(data, ...PLACED);
  yield check('records name every region and location above them', placed, async record => {
    const holder = findRecord(data, 'dcim/devices', at(record.json, 'device', 'id')) ?? record.json;
    const idOf = (model: string, json: unknown) =>
      record.type === `dcim/${model}s` ? record.id : at(json, model, 'id');
    const site = findRecord(data, 'dcim/sites', idOf('site', holder));
    const expected = [
      ancestors[`dcim.region:${idOf('region', site)}`],
      site?.name,
      ancestors[`dcim.location:${idOf('location', holder)}`],
    ].flatMap(names => names ?? []);
    const chain = (await crumbsOf(record, PLACES)).map(crumb => crumb.display);
    // NetBox counts a place among its own ancestors.
    return difference(chain, PLACES.includes(record.type) ? expected.slice(0, -1) : expected);
  });

  const devices = computed<{ interfaces: number[] }>('devices');
  yield check('devices list their interfaces', recordsByPath(data, 'dcim/devices'), async device =>
    difference(await relatedIds(device, 'dcim/interfaces'), devices[device.id]?.interfaces),
  );

  const trees = computed('prefixes');
  const prefixes = recordsByPath(data, 'ipam/prefixes');
  yield check('prefixes have their parents and children', prefixes, async prefix =>
    Object.entries({
      parents: (await crumbsOf(prefix, [prefix.type])).map(crumb => crumb.id),
      child_prefixes: await relatedIds(prefix, prefix.type),
      child_ips: await relatedIds(prefix, 'ipam/ip-addresses'),
    }).map(([part, ids]) => difference(ids, at(trees[prefix.id], part), part)),
  );

  const colours = computed<Record<string, string>>('status-colors');
  const coloursOf = (type: string) => colours[data.endpoints[type]?.objectType ?? ''];
  const coloured = Object.entries(data.endpoints).filter(([type]) => coloursOf(type));
  yield check("types have NetBox's status colours", coloured, (_, type) =>
    difference(kindOf(type).statusHues, coloursOf(type)),
  );
  const withStatus = recordsByPath(data, ...coloured.map(([type]) => type));
  yield check("records show their status's label in its colour", withStatus, async record => {
    const { statusLabel, statusHue } = await api.read(recordDetail(record));
    const { value, label } = record.json.status as { value: string; label: string };
    return difference([statusLabel, statusHue], [label, coloursOf(record.type)?.[value] ?? 'gray']);
  });

  yield check('endpoints give their object type', Object.entries(data.endpoints), (own, type) =>
    difference(objectTypeOf(type), own.objectType),
  );
}
