import { z } from 'zod';
import { ifReadable } from '../failure';
import type { Resource } from '../resource';
import { tidied } from './labels';
import type { FieldGroup, Value } from './model';
import { getAll } from './pages';
import { Source } from './source';
import { jsonValue, textValue, valueByShape } from './values';

const CHOICE_SETS = 'extras/custom-field-choice-sets';
const DEFAULT_WEIGHT = 100;

const choicePairs = z.array(z.tuple([z.coerce.string(), z.string()])).catch([]);
type Choices = z.infer<typeof choicePairs>;

interface Definition {
  name: string;
  label: string;
  type?: string;
  group: string;
  weight: number;
  hidden: boolean;
  choices: Choices;
  /** A choice set built on one of NetBox's own lists, such as airports, too long to fetch whole. */
  longChoiceSet?: number;
}

/** How the admin defined each custom field. Null where the token may not read that. */
type Definitions = Definition[] | null;

export const customFieldDefinitions: Resource<Definitions> = {
  key: 'custom-fields',
  longLived: true,
  async load(api) {
    const fields = 'name,label,type,group_name,weight,ui_visible,choice_set';
    const [definitions, sets] = await Promise.all([
      ifReadable(getAll(api, 'extras/custom-fields', { fields })),
      ifReadable(getAll(api, CHOICE_SETS, { fields: 'id,base_choices,extra_choices' })),
    ]);
    if (!definitions) return null;
    return definitions.flatMap(source => {
      const name = source.text('name');
      const setId = source.link('choice_set')?.id;
      const set = sets?.find(candidate => candidate.number('id') === setId);
      if (!name) return [];
      return {
        name,
        label: source.text('label') ?? tidied(name),
        type: source.choice('type')?.value,
        group: source.text('group_name') ?? '',
        weight: source.number('weight') ?? DEFAULT_WEIGHT,
        hidden: source.choice('ui_visible')?.value === 'hidden',
        choices: choicePairs.parse(set?.raw('extra_choices') ?? []),
        longChoiceSet: set?.choice('base_choices') && setId,
      };
    });
  },
};

const longChoices = (setId: number, value: string): Resource<Choices> => ({
  key: `choices:${setId}:${value}`,
  longLived: true,
  load: async api =>
    choicePairs.parse(
      (await getAll(api, `${CHOICE_SETS}/${setId}/choices`, { q: value }))
        .filter(choice => choice.text('id') === value)
        .map(choice => [value, choice.text('display')]),
    ),
});

/** The values that the definitions know of. A field added since they were loaded may be hidden. */
export const knownValues = (values: Record<string, unknown>, definitions: Definitions) =>
  Object.fromEntries(
    Object.entries(values).filter(([key]) => definitions?.some(({ name }) => name === key) ?? true),
  );

/** The definitions for one record, where it has a new field or a value from a long choice set. */
export function definitionsFor(
  values: Record<string, unknown>,
  definitions: Definitions,
): Resource<Definitions> {
  const known = knownValues(values, definitions);
  const added = Object.keys(values).filter(name => !Object.hasOwn(known, name));
  const wanted = (definitions ?? []).flatMap(({ name, longChoiceSet: setId }) =>
    [values[name]]
      .flat()
      .flatMap(value => (setId && typeof value === 'string' ? { name, setId, value } : [])),
  );
  if (added.length + wanted.length === 0) return customFieldDefinitions;
  return {
    key: `custom-fields:${JSON.stringify([added, wanted])}`,
    longLived: true,
    async load(api) {
      const current = await (added.length > 0
        ? customFieldDefinitions.load(api)
        : api.read(customFieldDefinitions));
      const labelled = current?.map(async definition => {
        const lookups = wanted
          .filter(({ name }) => name === definition.name)
          .map(({ setId, value }) => api.read(longChoices(setId, value)));
        const found = (await Promise.all(lookups)).flat();
        return { ...definition, choices: [...definition.choices, ...found] };
      });
      return labelled ? Promise.all(labelled) : null;
    },
  };
}

function choiceLabels(json: unknown, choices: Choices): string | undefined {
  const labels = [json].flat().map(item => {
    const known = choices.find(([value]) => value === item);
    return known?.[1] ?? new Source({ item }).choice('item')?.label;
  });
  return labels.every(Boolean) ? labels.join(', ') : undefined;
}

function valueByType(json: unknown, { type, choices }: Definition): Value | undefined {
  const source = new Source({ json });
  switch (type) {
    case 'text':
      return textValue(source.text('json'));
    case 'longtext':
      return typeof json === 'string' ? { as: 'markdown', text: json } : undefined;
    case 'decimal':
      return textValue(source.number('json')?.toString());
    case 'json':
      return jsonValue(json);
    case 'select':
    case 'multiselect':
      return textValue(choiceLabels(json, choices));
    default:
      // Integers, booleans, dates, times, URLs and objects are plain from their shape.
      return undefined;
  }
}

/** A record's custom fields in the admin's groups and order. The ungrouped have an empty title. */
export function customFieldGroups(
  values: Record<string, unknown>,
  definitions: Definitions,
): FieldGroup[] {
  const visible = Object.keys(values)
    .map(
      name =>
        definitions?.find(definition => definition.name === name) ?? {
          name,
          label: tidied(name),
          group: '',
          weight: DEFAULT_WEIGHT,
          hidden: false,
          choices: [],
        },
    )
    .filter(definition => !definition.hidden)
    .sort((a, b) => a.weight - b.weight);

  return [...new Set(visible.map(definition => definition.group))]
    .sort((a, b) => a.localeCompare(b))
    .map(title => ({
      title,
      fields: visible
        .filter(definition => definition.group === title)
        .flatMap(definition => {
          const json = values[definition.name];
          const value = valueByType(json, definition) ?? valueByShape(json);
          return value ? { label: definition.label, value } : [];
        }),
    }));
}
