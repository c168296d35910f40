import { ifReadable } from '../failure';
import { pathOf } from '../records/model';
import { getAll } from '../records/pages';
import type { Resource } from '../resource';
import { cablesOn, type CablePath } from './paths';
import { lookOf, type CableLook } from './pathSteps';

/** By each cable's API path. */
type Looks = Record<string, CableLook | undefined>;

/** The looks of the cables that a path only names. */
export function missingLooks(path: CablePath): Resource<Looks> | undefined {
  const type = 'dcim/cables';
  const id = cablesOn(path).flatMap(({ link, look }) =>
    look || link.type !== type ? [] : link.id,
  );
  if (id.length === 0) return undefined;
  return {
    key: `cable-looks:${id.join()}`,
    async load(api) {
      const fields = 'id,type,status,color,length,length_unit';
      const cables = await ifReadable(getAll(api, type, { id, fields }));
      return Object.fromEntries(
        (cables ?? []).map(cable => [`${type}/${cable.number('id')}`, lookOf(cable)]),
      );
    },
  };
}

export const withLooks = (path: CablePath, looks: Looks): CablePath => ({
  ...path,
  steps: path.steps.map(step =>
    'cables' in step
      ? {
          cables: step.cables.map(({ link, look }) => ({
            link,
            look: look ?? looks[pathOf(link)],
          })),
        }
      : step,
  ),
});
