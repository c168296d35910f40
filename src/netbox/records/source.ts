import { z } from 'zod';
import type { RecordLink } from './model';

const object = z.custom<Record<string, unknown>>(
  value => typeof value === 'object' && value !== null && !Array.isArray(value),
);
const array = z.array(z.unknown());
const text = z.string().regex(/\S/);
const flag = z.boolean();
/** NetBox sends a decimal as `1.5` or as `"1.50"`, depending on its settings. */
const number = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+(\.\d+)?$/)
    .transform(Number),
]);
const color = z
  .string()
  .regex(/^[\da-f]{6}$/i)
  .transform(hex => `#${hex.toLowerCase()}`);
const moment = z.iso.datetime({ offset: true, local: true });
const choice = z.union([
  z.object({ value: z.union([z.string(), z.number()]).transform(String), label: text }),
  text.transform(value => ({ value, label: value })),
]);

/** Only the path of a record's URL counts: behind a proxy, its host may be an inner one. */
const RECORD_PATH = /^.*\/api\/((?:[\w-]+\/){1,4}[\w-]+)\/(\d+)\/?$/;

/** Their `display` adds an asset tag or a facility ID, which the detail shows by itself. */
const KNOWN_BY_NAME = ['dcim/devices', 'dcim/racks'];

/**
 * One JSON object from the server, read a field at a time. A field that is empty or has an
 * unexpected shape reads as `undefined`, so it costs that field and not the record.
 */
export class Source {
  private readonly data: Record<string, unknown>;
  private readonly taken = new Set<string>();

  constructor(json: unknown) {
    this.data = (json != null && object.safeParse(json).data) || {};
  }

  keys() {
    return Object.keys(this.data);
  }

  /** The keys that nothing has read yet. */
  unread() {
    return this.keys().filter(key => !this.taken.has(key));
  }

  raw(key: string): unknown {
    this.taken.add(key);
    return this.data[key];
  }

  private read<T>(key: string, schema: z.ZodType<T>): T | undefined {
    const json = this.data[key];
    if (json == null || json === '') return undefined;
    const { success, data } = schema.safeParse(json);
    if (success) this.taken.add(key);
    return data;
  }

  text(key: string) {
    return this.read(key, text);
  }

  number(key: string) {
    return this.read(key, number);
  }

  flag(key: string) {
    return this.read(key, flag);
  }

  color(key: string) {
    return this.read(key, color);
  }

  moment(key: string) {
    return this.read(key, moment);
  }

  choice(key: string) {
    return this.read(key, choice);
  }

  nested(key: string) {
    return new Source(this.read(key, object));
  }

  list(key: string) {
    return (this.read(key, array) ?? []).map(item => new Source(item));
  }

  /** A link to this object itself, where it is a record. */
  self(): RecordLink | undefined {
    const [, type, id] = RECORD_PATH.exec(this.text('url') ?? '') ?? [];
    return type ? this.selfAs(type, Number(id)) : undefined;
  }

  /** The same, for a record whose type and id the caller knows. */
  selfAs(type: string, id: number): RecordLink {
    const name = KNOWN_BY_NAME.includes(type) ? this.text('name') : undefined;
    const display = name ?? this.text('display') ?? this.text('name') ?? `#${id}`;
    const host = new Source(this.data.device ?? this.data.virtual_machine);
    return { type, id, display, ...(host.keys().length > 0 && { host: host.self() }) };
  }

  link(key: string) {
    return this.nested(key).self();
  }

  links(key: string) {
    return this.list(key).flatMap(item => item.self() ?? []);
  }
}
