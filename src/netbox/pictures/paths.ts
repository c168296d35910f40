import { z } from 'zod';
import { Failure, ifReadable } from '../failure';
import { isSameRecord, pathOf, type Picture, type RecordRef } from '../records/model';
import { Source } from '../records/source';
import type { Api, Resource } from '../resource';
import { linksIn, stepsFrom, type Step } from './pathSteps';

export type PathPicture = Extract<Picture, { of: 'path' }>;

export interface CablePath {
  steps: Step[];
  /**
   * The last two are for a record's own cable, drawn in place of a path: `unused` where no path
   * runs over it, and `unreadable` where the token may not ask for one.
   */
  ending: 'complete' | 'short' | 'split' | 'unused' | 'unreadable';
  /** NetBox says that one of its cables is not connected, without saying which. */
  isInactive?: boolean;
}

interface Paths {
  /** At least one. */
  paths: CablePath[];
  /** How many ports at the cable's end were not followed. */
  portsLeft: number;
}

/** Each port takes a call, and one end of a cable can have hundreds. */
const MOST_PORTS = 16;

const FRONT_PORTS = 'dcim/front-ports';
const PASS_THROUGH = [FRONT_PORTS, 'dcim/rear-ports', 'circuits/circuit-terminations'];
/** A circuit that ends at a place has reached no equipment yet. */
const PLACES = ['dcim/regions', 'dcim/site-groups', 'dcim/sites', 'dcim/locations'];

const isPathEnd = ({ type }: RecordRef) => ![...PASS_THROUGH, ...PLACES].includes(type);
const endsPath = (step: Step | undefined) =>
  step !== undefined && 'points' in step && linksIn(step).every(isPathEnd);

export const recordsOn = (path: CablePath) => path.steps.flatMap(linksIn).map(pathOf);

/** One record or several. A trace gives a cable bare, and `[]` or null where there is none. */
const group = z.unknown().transform(json => [json ?? []].flat().map(item => new Source(item)));
const traceAnswer = z.array(z.tuple([group, group, group]));
const pathsAnswer = z.array(
  z.object({
    path: z.array(group),
    is_active: z.boolean(),
    is_complete: z.boolean(),
    is_split: z.boolean(),
  }),
);

async function ask<T>(api: Api, path: string, schema: z.ZodType<T>): Promise<T> {
  const answer = schema.safeParse(await api.get(path));
  if (!answer.success) throw new Failure({ kind: 'notApi' });
  return answer.data;
}

async function traceFrom(api: Api, port: RecordRef): Promise<CablePath[]> {
  const hops = await ask(api, `${pathOf(port)}/trace`, traceAnswer);
  const steps = stepsFrom(
    // A hop names only the first of several parallel cables. Its near ports name them all.
    hops.flatMap(([near, cable, far]) => [
      near,
      cable.length > 0 ? [...cable, ...near.map(end => end.nested('cable'))] : [],
      far,
    ]),
  );
  if (steps.length < 2) return [];
  return [{ steps, ending: endsPath(steps[steps.length - 1]) ? 'complete' : 'short' }];
}

async function pathsThrough(api: Api, port: RecordRef): Promise<CablePath[]> {
  const listed = await ask(api, `${pathOf(port)}/paths`, pathsAnswer);
  const paths = listed.map(({ path, is_active, is_complete, is_split }): CablePath => {
    const ending = is_complete ? 'complete' : 'short';
    return { steps: stepsFrom(path), ending: is_split ? 'split' : ending, isInactive: !is_active };
  });
  // Those that start on this port's side of the trunk come first, so that all that stay run one way.
  const startsHere = ({ steps }: CablePath) => {
    const at = steps.findIndex(step => linksIn(step).some(link => isSameRecord(link, port)));
    const leavesByCable = 'cables' in (steps[at + 1] ?? {});
    return leavesByCable !== (port.type === FRONT_PORTS);
  };
  return [...paths.filter(startsHere), ...paths.filter(path => !startsHere(path))];
}

/**
 * NetBox lists a path once from either end, and a breakout once more from each branch.
 * This keeps the first of equals, and drops what is only a part of another.
 */
function distinct(paths: CablePath[]): CablePath[] {
  const entries = paths.map((path, order) => ({ path, order, records: new Set(recordsOn(path)) }));
  // Only paths that share a record can repeat each other, which matters where there are hundreds.
  const passing = new Map<string, typeof entries>();
  for (const entry of entries) {
    for (const record of entry.records) {
      if (!passing.has(record)) passing.set(record, []);
      passing.get(record)?.push(entry);
    }
  }
  return entries.flatMap(({ path, order, records }) => {
    const [origin = '', ...rest] = records;
    const isRepeat = passing
      .get(origin)
      ?.some(
        other =>
          (other.records.size > records.size || other.order < order) &&
          rest.every(record => other.records.has(record)),
      );
    return isRepeat ? [] : path;
  });
}

/** The paths over the ports at one end of a cable, or null where the token may not read those. */
async function follow(api: Api, [first, ...others]: RecordRef[]): Promise<Paths | null> {
  const pathsAt = (port: RecordRef) =>
    ifReadable(isPathEnd(port) ? traceFrom(api, port) : pathsThrough(api, port));
  const found = first && (await pathsAt(first));
  if (!found) return null;
  // Ports that share a cable's end mostly share its path too.
  const met = new Set(found.flatMap(recordsOn));
  const apart = others.filter(port => !met.has(pathOf(port)));
  const further = await Promise.all(apart.slice(0, MOST_PORTS - 1).map(pathsAt));
  const followed = further.filter(paths => paths !== null);
  return {
    paths: distinct([...found, ...followed.flat()]),
    portsLeft: apart.length - followed.length,
  };
}

/** A trace describes its cables, and fewer ports take fewer calls. */
const cheapestFirst = (a: RecordRef[], b: RecordRef[]) =>
  Number(b.every(isPathEnd)) - Number(a.every(isPathEnd)) || a.length - b.length;

/** Every distinct path over a cable or a port. */
export const cablePaths = ({ subject, ends, hop }: PathPicture): Resource<Paths> => ({
  key: `paths:${pathOf(subject)}:${hop.flatMap(linksIn).map(({ id }) => id)}`,
  async load(api) {
    // A cable with a path's end on each side is that whole path.
    const alone = (ending: CablePath['ending']): CablePath[] => [
      { steps: hop, ending: endsPath(hop[0]) && endsPath(hop[2]) ? 'complete' : ending },
    ];
    const candidates = ends.filter(end => end.length > 0).sort(cheapestFirst);
    for (const end of candidates) {
      const found = await follow(api, end);
      if (found) return found.paths.length > 0 ? found : { ...found, paths: alone('unused') };
    }
    return { paths: alone(candidates.length > 0 ? 'unreadable' : 'unused'), portsLeft: 0 };
  },
});

export const cablesOn = ({ steps }: CablePath) =>
  steps.flatMap(step => ('cables' in step ? step.cables : []));
