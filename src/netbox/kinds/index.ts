import { attachments } from './attachments';
import { cable } from './cable';
import { circuit } from './circuit';
import { device } from './device';
import { equipment } from './equipment';
import { groupings } from './groupings';
import { deviceInterface } from './interface';
import { ipAddress } from './ipAddress';
import type { Kind } from './kind';
import { location } from './location';
import { ports } from './ports';
import { prefix } from './prefix';
import { rack } from './rack';
import { site } from './site';
import { virtual } from './virtual';
import { vlan } from './vlan';

export const KINDS: Kind[] = [
  site,
  location,
  rack,
  device,
  deviceInterface,
  cable,
  circuit,
  prefix,
  ipAddress,
  vlan,
  ...ports,
  ...equipment,
  ...virtual,
  ...groupings,
  ...attachments,
];

/** The types that have a tile and are searched, in the order of their tiles. */
export const MAIN_KINDS = KINDS.flatMap(({ type, icon }) => (icon ? { type, icon } : []));

const kindsByType = new Map(KINDS.map(kind => [kind.type, kind]));

export const kindOf = (type: string): Kind => kindsByType.get(type) ?? { type };
