import { z } from 'zod';
import { t } from '../../i18n';
import { dotted } from '../../shared/format';
import { Failure, ifReadable } from '../failure';
import { device as deviceKind } from '../kinds/device';
import type { RecordLink, RecordSummary } from '../records/model';
import { getAll } from '../records/pages';
import type { Source } from '../records/source';
import { summarize } from '../records/summary';
import type { Resource } from '../resource';

export const FACES = ['front', 'rear'] as const;
export type Face = (typeof FACES)[number];

export interface RackDevice extends RecordSummary {
  /** Its role's colour, where the token may read roles. */
  color: string | null;
  typeId: number | null;
  /** The face that it is mounted on. One of full depth shows on the other too. */
  face: Face | null;
}

export interface Reservation {
  link: RecordLink;
  description: string;
  units: number[];
}

/** A device's id, `hidden` for a device that the token may not read, or nothing. */
type Holder = number | 'hidden' | null;

export interface HalfUnit extends Record<Face, Holder> {
  /** Such as 38 or 38.5. */
  position: number;
}

export interface RackContents {
  /** From top to bottom. */
  halves: HalfUnit[];
  /** The devices that hold a unit, by id. */
  mounted: Record<number, RackDevice>;
  unplaced: RecordSummary[];
  /** Null where the token may not read them. */
  reservations: Reservation[] | null;
}

const RESERVATIONS = 'dcim/rack-reservations';
const unitList = z.array(z.number());

function byId<T>(rows: Source[], read: (row: Source, id: number) => T | undefined) {
  return rows.flatMap(row => {
    const id = row.number('id');
    const value = id === undefined ? undefined : read(row, id);
    return id === undefined || value === undefined ? [] : [[id, value] as const];
  });
}

/** Roles are few and every rack needs them, so they load beside a rack and not after its devices. */
const roleColors: Resource<Record<number, string>> = {
  key: 'role-colors',
  longLived: true,
  async load(api) {
    const roles = await ifReadable(getAll(api, 'dcim/device-roles', { fields: 'id,color' }));
    return Object.fromEntries(byId(roles ?? [], role => role.color('color')));
  },
};

function deviceFrom(row: Source, id: number, colors: Record<number, string>): RackDevice {
  const role = row.link('role');
  const chassis = row.link('parent_device');
  return {
    ...summarize(deviceKind, row, id),
    subtitle: dotted(
      role?.display,
      chassis && t('pictures.rack.inChassis', { name: chassis.display }),
      row.nested('parent_device').link('device_bay')?.display,
    ),
    color: (role && colors[role.id]) ?? null,
    typeId: row.link('device_type')?.id ?? null,
    face: FACES.find(face => face === row.choice('face')?.value) ?? null,
  };
}

const reservationFrom = (row: Source, id: number): Reservation => ({
  link: row.selfAs(RESERVATIONS, id),
  description: row.text('description') ?? '',
  units: unitList.safeParse(row.raw('units')).data ?? [],
});

const holderOf = (half: Source): Holder =>
  half.nested('device').number('id') ?? (half.flag('occupied') ? 'hidden' : null);

/** Both faces of a rack. Places come from NetBox's elevation, which needs no other permission. */
export const rackContents = (rackId: number): Resource<RackContents> => ({
  key: `rack-contents:${rackId}`,
  async load(api) {
    const elevation = (face: Face) => getAll(api, `dcim/racks/${rackId}/elevation`, { face });
    const inRack = (type: string, fields: string, params = {}) =>
      ifReadable(getAll(api, type, { rack_id: rackId, fields, ...params }));
    const [listed, front, rear, reserved, colors] = await Promise.all([
      inRack(
        deviceKind.type,
        'id,display,name,status,role,device_type,face,parent_device',
        deviceKind.params,
      ),
      elevation('front'),
      elevation('rear'),
      inRack(RESERVATIONS, 'id,display,units,description'),
      api.read(roleColors),
    ]);

    const behind = new Map(byId(rear, holderOf));
    const halves = [...new Map(byId(front, holderOf))].map(([position, holder]) => ({
      position,
      front: holder,
      rear: behind.get(position) ?? null,
    }));
    if (halves.length === 0) throw new Failure({ kind: 'notApi' });

    // The elevation names its devices, which is enough to draw one that the list lacks.
    const placed = new Map(
      byId(
        [...front, ...rear].map(half => half.nested('device')),
        row => row,
      ),
    );
    const rows = new Map([...placed, ...byId(listed ?? [], row => row)]);
    const devices = [...rows].map(([id, row]) => deviceFrom(row, id, colors));
    return {
      halves,
      mounted: Object.fromEntries(
        devices.filter(({ id }) => placed.has(id)).map(device => [device.id, device]),
      ),
      unplaced: devices.filter(({ id }) => !placed.has(id)),
      reservations: reserved && byId(reserved, reservationFrom).map(([, one]) => one),
    };
  },
});

export const deviceAt = (rack: RackContents, holder: Holder) =>
  typeof holder === 'number' ? rack.mounted[holder] : undefined;

export const reservationAt = (rack: RackContents, position: number) =>
  rack.reservations?.find(({ units }) => units.includes(Math.floor(position)));
