import { at, findRecord, type Dataset, type Item } from './dataset';
import { endpointOf, resolve } from './links';

interface CablePath {
  /** Near ends, cables and far ends in turn. A circuit's last end has no cable after it. */
  steps: Item[][];
  ending: 'complete' | 'split' | 'short';
}

/** The strands in use in each trunk or breakout that the path is inside, innermost last. */
type Strands = number[][];

const CIRCUIT_ENDS = 'circuits/circuit-terminations';
const OTHER_FACE: Record<string, string> = {
  'dcim/front-ports': 'rear',
  'dcim/rear-ports': 'front',
};

/** The endpoints whose records hand a path on. */
export const PASS_THROUGHS = [...Object.keys(OTHER_FACE), CIRCUIT_ENDS];

const distinct = (records: (Item | undefined)[]) => [...new Set(records.filter(one => !!one))];

const isBreakout = (cable: unknown) =>
  String(at(cable, 'profile', 'value')).startsWith('breakout-1c');

/** A port's cable, with all that is plugged into its own end and into the other. */
function linkAt(data: Dataset, port: Item) {
  const cable = resolve(data, port.cable);
  const end = (key: string) =>
    distinct(((cable?.[key] ?? []) as Item[]).map(one => resolve(data, one.object)));
  const [a, b] = [end('a_terminations'), end('b_terminations')];
  return port.cable_end === 'A' ? { cable, near: a, far: b } : { cable, near: b, far: a };
}

function acrossCable(data: Dataset, port: Item, strands: Strands): Item[] {
  const { cable, near, far } = linkAt(data, port);
  if (!isBreakout(cable)) return far;
  if (port.cable_end === 'B') {
    strands.push([near.indexOf(port) + 1]);
    return far;
  }
  const legs = strands.pop();
  return far.filter((_, index) => legs?.includes(index + 1) ?? true);
}

/** The ports on a panel's other face, or undefined where nothing says which strand to take. */
function acrossPanel(data: Dataset, ports: Item[], face: string, strands: Strands) {
  const isTrunk = (port: Item) => Number(port.positions) > 1;
  const wanted = ports.some(isTrunk) ? strands.pop() : [1];
  if (!wanted) return undefined;
  const mappings = ports
    .flatMap(port => port[`${face}_ports`] as Record<string, number>[])
    .filter(mapping => wanted.includes(Number(mapping.position)));
  const others = distinct(
    mappings.map(mapping => findRecord(data, `dcim/${face}-ports`, mapping[`${face}_port`])),
  );
  if (others.some(isTrunk)) {
    strands.push(mappings.map(mapping => Number(mapping[`${face}_port_position`])));
  }
  return others;
}

function acrossCircuit(data: Dataset, end: Item) {
  const other = end.term_side === 'A' ? 'termination_z' : 'termination_a';
  return findRecord(data, CIRCUIT_ENDS, at(resolve(data, end.circuit), other, 'id'));
}

function follow(data: Dataset, near: Item[], before: Item[][], strands: Strands): CablePath {
  const cables = distinct(near.map(port => resolve(data, port.cable)));
  if (cables.length === 0) {
    return { steps: near.length > 0 ? [...before, near] : before, ending: 'short' };
  }
  const far = distinct(near.flatMap(port => acrossCable(data, port, strands)));
  const steps = [...before, near, cables, far];
  const kind = endpointOf(far[0]);

  const face = OTHER_FACE[kind];
  if (face) {
    const next = acrossPanel(data, far, face, strands);
    return next ? follow(data, next, steps, strands) : { steps, ending: 'split' };
  }
  if (kind !== CIRCUIT_ENDS) return { steps, ending: far.length > 0 ? 'complete' : 'short' };

  const next = distinct(far.map(end => acrossCircuit(data, end)));
  const places = distinct(next.map(end => resolve(data, end.termination)));
  if (places.length === 0 || next.some(end => end.cable)) return follow(data, next, steps, strands);
  const isNetwork = endpointOf(places[0]) === 'circuits/provider-networks';
  return { steps: [...steps, next, places], ending: isNetwork ? 'complete' : 'short' };
}

/** The path that starts at an interface, a console port or a power port, if it has a cable. */
export function pathFrom(data: Dataset, origin: Item): CablePath | undefined {
  const { cable, near } = linkAt(data, origin);
  return cable && follow(data, isBreakout(cable) ? [origin] : near, [], []);
}

/** What a pass-through port touches: over its cable, and through its panel or circuit. */
function neighbours(data: Dataset, port: Item): Item[] {
  const face = OTHER_FACE[endpointOf(port)];
  const everyStrand = Array.from({ length: Number(port.positions) }, (_, index) => index + 1);
  const behind = face
    ? acrossPanel(data, [port], face, [everyStrand])
    : [acrossCircuit(data, port)];
  return distinct([...linkAt(data, port).far, ...(behind ?? [])]);
}

/** Every path through a panel's port or a circuit's end, once from each of its origins. */
export function pathsThrough(data: Dataset, port: Item): CablePath[] {
  const reached = new Set([port]);
  // Ports that share one end of a cable also share one path.
  const byOrigin = new Map<Item | undefined, CablePath>();
  for (const one of reached) {
    if (PASS_THROUGHS.includes(endpointOf(one))) {
      neighbours(data, one).forEach(next => reached.add(next));
    } else {
      const path = pathFrom(data, one);
      if (path?.steps.flat().includes(port)) byOrigin.set(path.steps[0]?.[0], path);
    }
  }
  return [...byOrigin.values()];
}

/** Whether every cable of the path is in service. */
export const isActive = ({ steps }: CablePath) =>
  steps
    .flat()
    .every(one => endpointOf(one) !== 'dcim/cables' || at(one, 'status', 'value') === 'connected');
