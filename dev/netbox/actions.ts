import { isActive, PASS_THROUGHS, pathFrom, pathsThrough } from './cablePaths';
import { at, pick, type Item } from './dataset';
import { elevation } from './elevation';
import { briefOf } from './links';
import { jsonReply, pageReply, type Call, type Reply } from './reply';

const PATH_ENDS = [
  'dcim/interfaces',
  'dcim/console-ports',
  'dcim/console-server-ports',
  'dcim/power-ports',
  'dcim/power-outlets',
  'dcim/power-feeds',
];

function choices(call: Call, set: Item): Reply {
  const wanted = call.url.searchParams.get('q')?.toLowerCase() ?? '';
  const found = (set.extra_choices as [string, string][]).filter(choice =>
    choice.some(text => text.toLowerCase().includes(wanted)),
  );
  return pageReply(call, found, ([id, display]) => ({ id, display }));
}

/** In a trace, a cable's choices are bare values. */
const tracedCable = (cable: Item) => ({
  ...pick(cable, ['id', 'url', 'display_url', 'label', 'color', 'length', 'description']),
  ...Object.fromEntries(
    ['type', 'status', 'length_unit'].map(key => [key, at(cable, key, 'value') ?? cable[key]]),
  ),
});

function trace({ data }: Call, origin: Item): Reply {
  const steps = pathFrom(data, origin)?.steps ?? [];
  // No cable lies between a circuit's end and its site or provider network.
  if (steps.length % 3 === 2) steps.splice(-1, 0, []);
  const briefs = (records: Item[] = []) => records.map(record => briefOf(data, record));
  const hops = Array.from({ length: Math.ceil(steps.length / 3) }, (_, hop) => {
    const [near, [cable] = [], far] = steps.slice(hop * 3);
    return [briefs(near), cable ? tracedCable(cable) : [], briefs(far)];
  });
  return jsonReply(200, hops);
}

function paths({ data }: Call, port: Item): Reply {
  const found = pathsThrough(data, port).map((path, index) => ({
    id: index + 1,
    path: path.steps.map(step => step.map(record => briefOf(data, record))),
    is_active: isActive(path),
    is_complete: path.ending === 'complete',
    is_split: path.ending === 'split',
  }));
  return jsonReply(200, found);
}

/** What NetBox serves below a record's own URL, by endpoint and name. */
export const ACTIONS: Record<string, (call: Call, record: Item) => Reply> = {
  'extras/custom-field-choice-sets/choices': choices,
  'dcim/racks/elevation': elevation,
  ...Object.fromEntries(PATH_ENDS.map(endpoint => [`${endpoint}/trace`, trace])),
  ...Object.fromEntries(PASS_THROUGHS.map(endpoint => [`${endpoint}/paths`, paths])),
};
