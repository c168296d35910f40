import { t } from '../../i18n';
import { dotted } from '../../shared/format';
import { messageFor, tidied } from '../records/labels';
import { pathOf, type RecordLink } from '../records/model';
import type { Source } from '../records/source';
import { cableTypeName, colorName, measureText } from '../records/units';

/** A point on a path: a port, a circuit's end, a power feed, or where a circuit leads. */
export interface Point {
  link: RecordLink;
  /** What to call it beside its owner. */
  name: string;
  /** Its device or circuit. */
  owner?: RecordLink;
  provider?: string;
  cableId?: number;
}

export interface CableLook {
  color: string | null;
  /** Its type, length and colour in words. */
  summary: string;
  status: { value: string; label: string };
}

export interface PathCable {
  link: RecordLink;
  /** Absent where NetBox only named the cable. */
  look?: CableLook;
}

/** The points or the cables that stand side by side at one distance along a path. */
export type Step = { points: Point[] } | { cables: PathCable[] };

const CABLE_TYPES = ['dcim/cables', 'wireless/wireless-links'];

export const linksIn = (step: Step) =>
  ('points' in step ? step.points : step.cables).map(({ link }) => link);

export function lookOf(cable: Source): CableLook | undefined {
  const status = cable.choice('status');
  if (!status) return undefined;
  const { value, label } = status;
  const type = cable.choice('type')?.value;
  const color = cable.color('color') ?? null;
  return {
    color,
    summary: dotted(
      type && cableTypeName(type),
      measureText(cable, 'length', 'length_unit'),
      color && colorName(color),
    ),
    // A trace gives a status without its label.
    status:
      label === value
        ? { value, label: messageFor('pictures.path.statuses', value) ?? tidied(value) }
        : status,
  };
}

/** A traced cable has a label, but no `display`. */
const cableFrom = (source: Source, link: RecordLink): PathCable => ({
  link: { ...link, display: source.text('label') ?? link.display },
  look: lookOf(source),
});

function pointFrom(source: Source, link: RecordLink): Point {
  const circuit = source.link('circuit');
  const side = source.choice('term_side')?.value;
  return {
    link,
    name: circuit && side ? t('pictures.path.side', { side }) : link.display,
    owner: link.host ?? circuit,
    provider: source.nested('circuit').link('provider')?.display,
    cableId: source.link('cable')?.id,
  };
}

/** Reads groups of ports and groups of cables. An empty group is no step, and a repeat is dropped. */
export function stepsFrom(groups: Source[][]): Step[] {
  return groups.flatMap((group): Step | [] => {
    const found = new Map<string, { source: Source; link: RecordLink }>();
    for (const source of group) {
      const link = source.self();
      if (link && !found.has(pathOf(link))) found.set(pathOf(link), { source, link });
    }
    const members = [...found.values()];
    if (!members[0]) return [];
    return CABLE_TYPES.includes(members[0].link.type)
      ? { cables: members.map(({ source, link }) => cableFrom(source, link)) }
      : { points: members.map(({ source, link }) => pointFrom(source, link)) };
  });
}
