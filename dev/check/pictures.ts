import { cablePaths } from '../../src/netbox/pictures/paths';
import { linksIn } from '../../src/netbox/pictures/pathSteps';
import { prefixUsage } from '../../src/netbox/pictures/prefix';
import { rackContents, type Face } from '../../src/netbox/pictures/rack';
import { stretchesOf } from '../../src/netbox/pictures/rackStretches';
import { countedTypes, rackUsage } from '../../src/netbox/pictures/rackUsage';
import { recordDetail } from '../../src/netbox/records/detail';
import { pathOf } from '../../src/netbox/records/model';
import type { Api } from '../../src/netbox/resource';
import { readJson } from '../netbox/recording';
import { check, difference, type CheckResult } from './result';

interface HalfUnit {
  id: number;
  device: { id: number } | null;
}

interface Node {
  id: number;
  url: string;
  display?: string;
  label?: string;
}

type Hop = (Node | Node[])[];

interface ListedPath {
  path: Node[][];
  is_complete: boolean;
}

/** `computed/` has four decimals. */
const TOLERANCE = 0.0001;

function refIn(url: string) {
  const [, type = '', id] = /\/api\/(.+?)\/(\d+)\//.exec(url) ?? [];
  return { type, id: Number(id) };
}

const offBy = (percent: number | null, expected: number) =>
  (percent === null || Math.abs(percent - expected) > TOLERANCE) && `${percent}, not ${expected}`;

/** A path as text that reads the same from either end. */
function routeText(groups: string[][]) {
  const steps = groups.filter(group => group.length > 0).map(group => group.join(' + '));
  return [steps.join(' → '), steps.reverse().join(' → ')].sort()[0];
}

const recordedRoute = (groups: Node[][]) =>
  routeText(
    groups.map(nodes =>
      nodes.map(
        ({ id, url, display, label }) => `${pathOf(refIn(url))} ${display ?? (label || `#${id}`)}`,
      ),
    ),
  );

/** Holds the rack, prefix and path pictures against a recording that `api` reads from a stand-in. */
export async function checkPictures(api: Api, folder: string): Promise<CheckResult[]> {
  const recorded = <T>(...path: string[]) =>
    Object.entries(readJson(folder, ...path) as Record<string, T>);
  const utilisations = (name: string) => recorded<{ utilization: number }>('computed', name);

  async function elevationFaults(halves: HalfUnit[], url: string) {
    const rack = await api.read(rackContents(refIn(url).id));
    const drawn = stretchesOf(rack, url.split('face=')[1] as Face).flatMap(stretch =>
      stretch.positions.map(at => [at, stretch.holds === 'device' ? stretch.device.id : null]),
    );
    const expected = halves.map(({ id, device }) => [id, device?.id ?? null]);
    return difference(drawn, expected);
  }

  async function rackFaults({ utilization }: { utilization: number }, id: string) {
    const rack = await api.read(rackContents(Number(id)));
    return offBy(rackUsage(rack, await api.read(countedTypes(rack))).percent, utilization);
  }

  async function prefixFaults({ utilization }: { utilization: number }, id: string) {
    const { picture } = await api.read(recordDetail({ type: 'ipam/prefixes', id: Number(id) }));
    if (picture?.of !== 'prefix') return 'no picture';
    return offBy((await api.read(prefixUsage(picture))).percent, utilization);
  }

  async function pathFaults(answer: Hop[] | ListedPath[], url: string) {
    const { picture } = await api.read(recordDetail(refIn(url)));
    if (picture?.of !== 'path') return 'no picture';
    const { paths } = await api.read(cablePaths(picture));
    const drawn = paths
      .filter(path => path.ending !== 'unused')
      .map(({ steps, ending }) => ({
        route: routeText(
          steps.map(step => linksIn(step).map(link => `${pathOf(link)} ${link.display}`)),
        ),
        isComplete: ending === 'complete',
      }));
    if (url.endsWith('/trace/')) {
      const groups = (answer as Hop[]).flat().map(part => [part].flat());
      return difference(
        drawn.map(({ route }) => route),
        [recordedRoute(groups)],
      );
    }
    const listed = (answer as ListedPath[]).map(
      one => `${recordedRoute(one.path)} ${one.is_complete}`,
    );
    return difference(
      drawn.map(({ route, isComplete }) => `${route} ${isComplete}`).sort(),
      [...new Set(listed)].sort(),
    );
  }

  return [
    await check(
      'elevations put each device where NetBox does',
      recorded<HalfUnit[]>('elevations.json'),
      elevationFaults,
    ),
    await check("racks have NetBox's utilisation", utilisations('racks.json'), rackFaults),
    await check("prefixes have NetBox's utilisation", utilisations('prefixes.json'), prefixFaults),
    await check(
      'traces and paths have the recorded stops',
      recorded<Hop[] | ListedPath[]>('traces.json'),
      pathFaults,
    ),
  ];
}
