import type { Hue } from '../../shared/theme/tokens';
import type { Step } from '../pictures/pathSteps';
import type { Params } from '../resource';

export interface RecordRef {
  /** The endpoint, such as `dcim/devices`. */
  type: string;
  id: number;
}

export interface RecordLink extends RecordRef {
  display: string;
  /** The device or virtual machine that a port belongs to. */
  host?: RecordLink;
  /** Where in the linked record the linking one sits, such as `U40 · Front`. */
  place?: string;
  /** The device to highlight in the linked rack. */
  highlight?: number;
}

export interface RecordSummary extends RecordLink {
  /** The row's API path, which tells it from every other row. */
  url: string;
  statusValue: string | null;
  statusLabel: string | null;
  statusHue: Hue;
  subtitle: string;
}

export type Value =
  | { as: 'text'; text: string; mono?: boolean }
  /** The app's own words for something that is absent. */
  | { as: 'remark'; text: string }
  | { as: 'markdown'; text: string }
  | { as: 'json'; text: string }
  | { as: 'color'; text: string; color: string }
  | { as: 'external'; text: string; url: string }
  | { as: 'moment'; iso: string }
  | { as: 'links'; links: RecordLink[] };

export interface Field {
  label: string;
  value: Value;
}

export interface FieldGroup {
  title: string;
  fields: Field[];
}

export interface ListQuery {
  type: string;
  filter?: Params;
  /** The record whose relations are listed. Rows do not repeat its name. */
  of?: RecordLink;
}

export interface Relation extends ListQuery {
  title: string;
  /** A `lead` stands near the top. A `rare` one is mostly empty, so it takes no room until it has rows. */
  rank?: 'lead' | 'rare';
}

/** What a record says of its own place. The rest of its hierarchy takes further calls. */
export interface Placement {
  parents: RecordLink[];
  /** For IPAM: the network whose enclosing prefixes continue the chain. */
  network?: { cidr: string; vrfId: number | null; isPrefix: boolean };
}

/** What a picture needs to know from its record. */
export type Picture =
  | { of: 'rack'; rackId: number; units: number }
  | {
      of: 'path';
      /** The cable or the port. */
      subject: RecordRef;
      /** The groups of ports from which its paths can be asked for. Any one group will do. */
      ends: RecordRef[][];
      /** What the record itself knows of the way: one cable and the ports on it. */
      hop: Step[];
    }
  | {
      of: 'prefix';
      prefix: string;
      vrfId: number | null;
      isContainer: boolean;
      isPool: boolean;
      markedUtilized: boolean;
      /** The prefixes inside it in its own VRF, whether or not the token may read them. */
      childCount: number;
    };

export type PrefixPicture = Extract<Picture, { of: 'prefix' }>;

export interface RecordDetail extends RecordSummary, Placement {
  description: string | null;
  fields: FieldGroup[];
  relations: Relation[];
  picture: Picture | null;
  customFields: Record<string, unknown>;
  comments: string | null;
  tags: { name: string; color: string }[];
  created: string | null;
  lastUpdated: string | null;
}

export const pathOf = ({ type, id }: RecordRef) => `${type}/${id}`;

export const isSameRecord = (a: RecordRef, b: RecordRef | undefined) =>
  a.type === b?.type && a.id === b.id;

/** A port with its device, as in `ams1-core-02 Ethernet1/1`. */
export const fullName = ({ host, display }: RecordLink) =>
  host ? `${host.display} ${display}` : display;
