import { useTranslation } from 'react-i18next';
import {
  customFieldDefinitions,
  customFieldGroups,
  definitionsFor,
} from '../../../netbox/records/customFields';
import { dotted } from '../../../shared/format';
import { UnloadedSection, useResource } from '../../../workspace';
import { FieldsSection } from './FieldsSection';

/** Nothing shows before the definitions have come, since they say which fields are hidden. */
export function CustomFields({ values }: { values: Record<string, unknown> }) {
  const { t } = useTranslation();
  const definitions = useResource(customFieldDefinitions);
  const labelled = useResource(
    definitionsFor(values, definitions.value ?? []) ?? customFieldDefinitions,
  );
  const title = t('records.customFields');
  if (!definitions.value) return <UnloadedSection title={title} reading={definitions} />;
  return customFieldGroups(values, labelled.value ?? definitions.value).map(group => (
    <FieldsSection key={group.title} title={dotted(title, group.title)} fields={group.fields} />
  ));
}
