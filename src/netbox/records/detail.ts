import { t } from '../../i18n';
import { Failure } from '../failure';
import { kindOf } from '../kinds';
import type { FieldSpec, Kind, RelationSpec } from '../kinds/kind';
import type { Resource } from '../resource';
import { coreField } from './fields';
import { placementOf } from './hierarchy';
import { fieldLabel, typeLabel } from './labels';
import { pathOf } from './model';
import type { Field, RecordDetail, RecordLink, RecordRef, Relation, Value } from './model';
import { isOmitted, withoutSecrets } from './omissions';
import { Source } from './source';
import { statusOf, summarize } from './summary';
import { isEmpty, valueByShape } from './values';

const UNTINTED_TAG = '#9e9e9e';

const field = (key: string, value: Value | undefined): Field[] =>
  value ? [{ label: fieldLabel(key), value }] : [];

const declaredField = (source: Source, spec: FieldSpec) =>
  typeof spec === 'string'
    ? field(spec, coreField(source, spec))
    : field(spec.label, spec.read(source));

/** Every field that nothing else shows: all of an unknown type's, and any that a plugin adds. */
function remainingFields(source: Source, self: RecordLink): Field[] {
  const keys = source.keys();
  // A plugin's `speed` or `memory` need not be in NetBox's units.
  const isPlugin = self.type.startsWith('plugins/');
  return source
    .unread()
    .filter(key => !isOmitted(key, keys) && source.raw(key) !== self.display)
    .flatMap(key => field(key, isPlugin ? valueByShape(source.raw(key)) : coreField(source, key)));
}

function relation(spec: RelationSpec, of: RecordLink, source: Source): Relation[] {
  const filter = typeof spec.by === 'string' ? { [spec.by]: of.id } : spec.by(of, source);
  if (!filter || spec.unless?.(source)) return [];
  const title = spec.title ? t(`labels.${spec.title}`) : typeLabel(spec.type, 'many');
  return [{ type: spec.type, filter, of, title, rank: spec.rank }];
}

/** The relations near the top of a detail that need only its id, and so can load beside it. */
export const leadRelations = (of: RecordLink) =>
  (kindOf(of.type).relations ?? [])
    .filter(spec => spec.rank === 'lead')
    .flatMap(spec => relation(spec, of, new Source({})));

function customFieldsOf(source: Source) {
  const values = source.nested('custom_fields');
  const entries = values.keys().map(key => [key, values.raw(key)] as const);
  return Object.fromEntries(entries.filter(([, json]) => !isEmpty(json)));
}

export function parseDetail(kind: Kind, id: number, answer: unknown): RecordDetail {
  const json = withoutSecrets(kind.type, answer);
  // What is read through `shown` counts as shown. Whatever is left of it ends up in a last group.
  const shown = new Source(json);
  const facts = new Source(json);
  const self = shown.selfAs(kind.type, id);

  const groups = (kind.groups ?? []).map(group => ({
    title: t(`labels.${group.title}`),
    fields: group.fields.flatMap(spec => declaredField(shown, spec)),
  }));
  const detail = {
    ...summarize(kind, facts, id),
    ...self,
    ...statusOf(kind, shown),
    ...placementOf(kind, shown),
    description: shown.text('description') ?? null,
    relations: (kind.relations ?? []).flatMap(spec => relation(spec, self, facts)),
    picture: kind.picture?.(self, facts) ?? null,
    customFields: customFieldsOf(shown),
    comments: shown.text('comments') ?? null,
    tags: shown.list('tags').flatMap(tag => {
      const name = tag.text('name');
      return name ? { name, color: tag.color('color') ?? UNTINTED_TAG } : [];
    }),
    created: shown.moment('created') ?? null,
    lastUpdated: shown.moment('last_updated') ?? null,
  };
  const rest = {
    title: t(kind.icon ? 'labels.other' : 'labels.details'),
    fields: remainingFields(shown, self),
  };
  return { ...detail, fields: [...groups, rest].filter(group => group.fields.length > 0) };
}

export const recordComments = (ref: RecordRef): Resource<string | null> => ({
  key: `comments:${pathOf(ref)}`,
  async load(api) {
    const params = { fields: 'comments', ...kindOf(ref.type).params };
    return new Source(await api.get(pathOf(ref), params)).text('comments') ?? null;
  },
});

export const recordDetail = (ref: RecordRef): Resource<RecordDetail> => ({
  key: `detail:${pathOf(ref)}`,
  async load(api) {
    const kind = kindOf(ref.type);
    const omit = [...(kind.omit ?? []), ...(kind.hasComments ? ['comments'] : [])].join(',');
    const params = { ...kind.params, ...(omit && { omit }) };
    const json = await api.get(pathOf(ref), params);
    const record = new Source(json);
    if (record.number('id') !== ref.id && !record.self()) throw new Failure({ kind: 'notApi' });
    return parseDetail(kind, ref.id, json);
  },
});
