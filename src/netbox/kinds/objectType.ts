import { singular } from '../records/labels';

/** NetBox's other name for a type, such as `dcim.device`. A plugin's does not follow from its URL. */
export function objectTypeOf(type: string): string | undefined {
  if (type === 'virtualization/interfaces') return 'virtualization.vminterface';
  const [app, endpoint] = type.split('/');
  if (app === 'plugins' || !endpoint) return undefined;
  return `${app}.${singular(endpoint).replaceAll('-', '')}`;
}
