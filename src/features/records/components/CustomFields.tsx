import { useTranslation } from 'react-i18next';
import {
  customFieldDefinitions,
  customFieldGroups,
  definitionsFor,
  knownValues,
} from '../../../netbox/records/customFields';
import { dotted } from '../../../shared/format';
import { UnloadedSection, useResource } from '../../../workspace';
import { FieldsSection } from './FieldsSection';

/** Nothing shows before the definitions have come, since they say which fields are hidden. */
export function CustomFields({ values }: { values: Record<string, unknown> }) {
  const { t } = useTranslation();
  const shared = useResource(customFieldDefinitions);
  const own = useResource(definitionsFor(values, shared.value ?? null));
  const title = t('records.customFields');
  const groups =
    own.value === undefined
      ? customFieldGroups(knownValues(values, shared.value ?? []), shared.value ?? [])
      : customFieldGroups(values, own.value);
  if (own.value === undefined && groups.length === 0) {
    return <UnloadedSection title={title} reading={own} />;
  }
  return groups.map(group => (
    <FieldsSection key={group.title} title={dotted(title, group.title)} fields={group.fields} />
  ));
}
