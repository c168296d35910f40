import { t } from '../../i18n';
import { cable as cableKind } from '../kinds/cable';
import { pathOf } from '../records/model';
import { Source } from '../records/source';
import { statusOf } from '../records/summary';
import { cablesOn, type CablePath } from './paths';
import type { PathCable, Point, Step } from './pathSteps';

/** The points that a path passes on one device or circuit, in order. */
export type Stop = [Point, ...Point[]];

export interface StagedCable extends PathCable {
  /** The ports that it joins, where it is one of several side by side. */
  joins?: string;
}

/** One band of the drawing. Several stops in it are the branches of a breakout. */
export type Stage = { stops: Stop[] } | { cables: StagedCable[] };

const ownerOf = ({ owner, link }: Point) => pathOf(owner ?? link);

const pointsIn = (step: Step | undefined) => (step && 'points' in step ? step.points : []);

function endName([first, ...others]: Point[]): string {
  if (!first) return t('records.looseEnd');
  const more = others.length > 0 && `+${others.length}`;
  return [first.owner?.display, first.name, more].filter(Boolean).join(' ');
}

function staged(cables: PathCable[], sides: (Step | undefined)[]): StagedCable[] {
  if (cables.length === 1) return cables;
  return cables.map(cable => {
    const ends = sides.map(side => pointsIn(side).filter(port => port.cableId === cable.link.id));
    return { ...cable, joins: ends.map(endName).join(' → ') };
  });
}

/**
 * Stops and cables in turn. The way into a panel and the way out of it make one stop, and two
 * stops that NetBox joins without a cable have a stage of no cables between them.
 */
export function stagesOf({ steps }: CablePath): Stage[] {
  const stages: Stage[] = [];
  let stops: Stop[] = [];
  const stopOf = (point: Point) => stops.find(([first]) => ownerOf(first) === ownerOf(point));
  for (const [index, step] of steps.entries()) {
    if ('cables' in step) {
      stages.push({ cables: staged(step.cables, [steps[index - 1], steps[index + 1]]) });
      stops = [];
      continue;
    }
    if (!step.points.some(stopOf)) {
      if (stops.length > 0) stages.push({ cables: [] });
      stops = [];
      stages.push({ stops });
    }
    for (const point of step.points) {
      const stop = stopOf(point);
      if (stop) stop.push(point);
      else stops.push([point]);
    }
  }
  return stages;
}

/** A cable's status, where that is anything but connected. */
export function unusualStatus({ look }: PathCable) {
  if (!look || look.status.value === 'connected') return undefined;
  return { label: look.status.label, hue: statusOf(cableKind, new Source(look)).statusHue };
}

export const endNames = ({ steps }: CablePath) => ({
  from: endName(pointsIn(steps[0])),
  to: endName(pointsIn(steps[steps.length - 1])),
});

/** In the order of their names, with `Port 2` before `Port 10`. NetBox's own order is by age. */
export function inNameOrder(paths: CablePath[]): CablePath[] {
  const collator = new Intl.Collator('en', { numeric: true });
  return paths
    .map(path => ({ path, name: endNames(path).from }))
    .sort((a, b) => collator.compare(a.name, b.name))
    .map(({ path }) => path);
}

/** Why the drawing ends where it does, unless the path is whole. */
export function endingText(path: CablePath): string | undefined {
  const { steps, ending } = path;
  if (ending === 'complete') return undefined;
  const isLoose = ending === 'short' && 'cables' in (steps[steps.length - 1] ?? {});
  return t(`pictures.path.endings.${isLoose ? 'loose' : ending}`, { name: endNames(path).to });
}

/** A sentence for each cable that keeps the path from carrying anything. */
export function cableWarnings(path: CablePath): string[] {
  const named = cablesOn(path).flatMap(cable => {
    const status = unusualStatus(cable)?.label.toLowerCase();
    return status ? t('pictures.path.notLive', { name: cable.link.display, status }) : [];
  });
  return named.length === 0 && path.isInactive ? [t('pictures.path.someNotLive')] : named;
}
