import { Readable } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';
import { Failure } from '../../src/netbox/failure';
import { failureText } from '../../src/netbox/failureText';
import { numberText } from '../../src/shared/format';
import { at } from '../netbox/dataset';

/** A request's 15 seconds start when it joins the client's queue, so few may wait at once. */
const AT_ONCE = 4;
const MOST_LINES = 20;
const LONGEST_QUOTE = 120;

export interface CheckResult {
  name: string;
  total: number;
  misses: string[];
  /** What could not be judged, each with the reason. It is not counted in `total`. */
  passedOver?: string[];
}

/** Results as they come, with a heading before each group. */
export type Checks = AsyncGenerator<CheckResult | string>;

/** Thrown for a case that cannot be judged. Cases with the same message share a line. */
export class PassedOver extends Error {}

type Faults = string | undefined | false | Faults[];

const errorText = (error: unknown) =>
  error instanceof Failure ? failureText(error.why).title : String(error);

/** Judges each named case. `faultsOf` says what is wrong with one, and to throw is a fault too. */
export async function check<Case>(
  name: string,
  cases: Iterable<readonly [string, Case]>,
  faultsOf: (one: Case, label: string) => Faults | Promise<Faults>,
): Promise<CheckResult> {
  const result: Required<CheckResult> = { name, total: 0, misses: [], passedOver: [] };
  const listed = (faults: Faults): string[] =>
    Array.isArray(faults) ? faults.flatMap(listed) : faults ? [faults] : [];

  async function judge([label, one]: [string, Case]) {
    try {
      const faults = listed(await faultsOf(one, label));
      if (faults.length > 0) result.misses.push(`${label}: ${[...new Set(faults)].join('; ')}`);
    } catch (error) {
      if (error instanceof PassedOver) {
        if (!result.passedOver.includes(error.message)) result.passedOver.push(error.message);
        return;
      }
      result.misses.push(`${label}: ${errorText(error)}`);
    }
    result.total += 1;
  }
  await Readable.from(cases).forEach(judge, { concurrency: AT_ONCE });
  return result;
}

/** The first place where two JSON values differ, if they do. */
export function difference(actual: unknown, expected: unknown, path = ''): string | undefined {
  if (isDeepStrictEqual(actual, expected)) return undefined;
  const keys =
    actual instanceof Object && expected instanceof Object
      ? Object.keys({ ...expected, ...actual })
      : [];
  const key = keys.find(one => !isDeepStrictEqual(at(actual, one), at(expected, one)));
  if (key !== undefined) return difference(at(actual, key), at(expected, key), `${path}[${key}]`);
  const quote = (json: unknown) => JSON.stringify(json)?.slice(0, LONGEST_QUOTE) ?? 'nothing';
  return `${path} is ${quote(actual)}, not ${quote(expected)}`.trim();
}

function someOf(kind: string, lines: string[]) {
  const rest = lines.length - MOST_LINES;
  return [...lines.slice(0, MOST_LINES), ...(rest > 0 ? [`and ${rest} more`] : [])].map(
    line => `${kind.padStart(23)}  ${line}`,
  );
}

export function resultText({ name, total, misses, passedOver = [] }: CheckResult) {
  const count = `${numberText(total - misses.length)} of ${numberText(total)}`;
  return [
    `${misses.length > 0 ? 'FAIL' : 'ok  '} ${count.padStart(18)}  ${name}`,
    ...someOf('miss', misses),
    ...someOf('passed over', passedOver),
  ].join('\n');
}
