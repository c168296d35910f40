import { pick, type Dataset } from '../netbox/dataset';
import { endpointOf } from '../netbox/links';
import { recordsByPath } from './browse';
import { check, difference, type Checks } from './result';

/** Fields whose content the server's admin or its users shape. */
const FREE_FORM = /\.(custom_fields|config_context|local_context_data|default|attributes)$/;

type Visitor = (place: string, json: unknown) => void;

function sortOf(json: unknown) {
  if (json === null) return 'null';
  if (Array.isArray(json)) return 'list';
  return endpointOf(json) ? 'record' : typeof json;
}

/** Visits every value. A nested record has the same place wherever it is nested. */
function walk(json: unknown, place: string, visit: Visitor) {
  visit(place, json);
  if (!(json instanceof Object) || FREE_FORM.test(place)) return;
  const endpoint = endpointOf(json);
  if (endpoint) visit(`${endpoint === place ? 'whole' : 'nested'} ${endpoint}`, json);
  for (const [key, value] of Object.entries(json)) {
    walk(value, Array.isArray(json) ? `${place}[]` : `${endpoint ?? place}.${key}`, visit);
  }
}

interface Shape {
  sorts: Set<string>;
  mayBeBlank: boolean;
  /** The keys that some object here has, and those that all have. */
  known: Set<string>;
  required?: string[];
}

/** A field may hold records of several types, so a record's keys are judged at its own place. */
const hasOwnKeys = (place: string, json: unknown): json is object =>
  sortOf(json) === 'object' ? !FREE_FORM.test(place) : /^(whole|nested) /.test(place);

function shapesIn({ endpoints }: Dataset) {
  const shapes = new Map<string, Shape>();
  const learn: Visitor = (place, json) => {
    const shape = shapes.get(place) ?? { sorts: new Set(), mayBeBlank: false, known: new Set() };
    shapes.set(place, shape);
    shape.sorts.add(sortOf(json));
    shape.mayBeBlank ||= json === '';
    if (!hasOwnKeys(place, json)) return;
    Object.keys(json).forEach(key => shape.known.add(key));
    shape.required = (shape.required ?? Object.keys(json)).filter(key => key in json);
  };
  for (const [path, { records, briefFields }] of Object.entries(endpoints)) {
    records.forEach(record => walk(record, path, learn));
    records.forEach(record => learn(`nested ${path}`, pick(record, briefFields)));
  }
  return shapes;
}

function faultsAt(place: string, json: unknown, { sorts, mayBeBlank, known, required }: Shape) {
  // A recording seldom shows a field both empty and filled, so only a contradiction is a fault.
  if (json === null) return mayBeBlank && !sorts.has('null') ? [`${place} is null, not ""`] : [];
  const filled = [...sorts].filter(sort => sort !== 'null');
  if (json === '' && !mayBeBlank && sorts.has('null')) return [`${place} is "", not null`];
  if (filled.length > 0 && !sorts.has(sortOf(json))) {
    return [`${place} is a ${sortOf(json)}, not a ${filled.join(' or ')}`];
  }
  if (!required || !hasOwnKeys(place, json)) return [];
  return [
    ...required.filter(key => !(key in json)).map(key => `${place} lacks ${key}`),
    ...Object.keys(json).flatMap(key => (known.has(key) ? [] : `${place} has an unknown ${key}`)),
  ];
}

/** Holds the demo network's records against the real ones: their keys, and each value's sort. */
export async function* checkShapes(demo: Dataset, real: Dataset): Checks {
  const endpoints = Object.entries(demo.endpoints);
  yield check('endpoints have the real object type and brief fields', endpoints, (own, path) => {
    const { objectType, briefFields = [] } = real.endpoints[path] ?? {};
    return [
      difference(own.objectType, objectType, 'object type'),
      // NetBox declares none for a type that is never nested.
      briefFields.length > 0 &&
        difference(own.briefFields.toSorted(), briefFields.toSorted(), 'brief fields'),
    ];
  });

  const shapes = shapesIn(real);
  const records = recordsByPath(demo, ...Object.keys(demo.endpoints));
  yield check("records have the real ones' shape", records, ({ type, json }) => {
    const faults: string[] = [];
    walk(json, type, (place, value) => {
      const shape = shapes.get(place);
      if (shape) faults.push(...faultsAt(place, value, shape));
    });
    return faults;
  });
}
