import { t } from '../../i18n';
import type { Source } from '../records/source';
import { linksValue } from '../records/values';
import { connectionGroup, destination, portPicture, portSubtitle } from './cabled';
import type { GroupSpec, Kind } from './kind';

const groups: GroupSpec[] = [{ ...connectionGroup, fields: [...connectionGroup.fields, 'type'] }];
const cabled = { mono: true, groups, picture: portPicture };

/** Only the port at either end of a path knows its far end. A panel's port knows its peer. */
const devicePort = (name: string, role: 'endpoint' | 'passThrough'): Kind => ({
  ...cabled,
  type: `dcim/${name}`,
  row: {
    fields: [
      'device',
      'type',
      'cable_end',
      'link_peers',
      ...(role === 'endpoint' ? ['connected_endpoints'] : []),
    ],
    subtitle: portSubtitle,
  },
  cabledFilter: true,
  parents: ['device'],
});

/** A panel's port, which names the ports on the panel's other side by id alone. */
function panelPort(side: 'front' | 'rear', other: 'front' | 'rear'): Kind {
  const label = `${other}_ports` as const;
  const read = (source: Source) =>
    linksValue(
      source.list(label).flatMap(mapping => {
        const id = mapping.number(`${other}_port`);
        const from = mapping.number('position') ?? 1;
        const to = mapping.number(`${other}_port_position`) ?? 1;
        const display = t('records.portMapping', { from, to });
        return id === undefined ? [] : { type: `dcim/${other}-ports`, id, display };
      }),
    );
  return {
    ...devicePort(`${side}-ports`, 'passThrough'),
    groups: [...groups, { title: 'through_panel', fields: [{ label, read }] }],
  };
}

/** What else a cable can end at. */
export const ports: Kind[] = [
  devicePort('console-ports', 'endpoint'),
  devicePort('console-server-ports', 'endpoint'),
  devicePort('power-ports', 'endpoint'),
  {
    ...devicePort('power-outlets', 'endpoint'),
    statusHues: { enabled: 'green', disabled: 'red', faulty: 'gray' },
  },
  panelPort('front', 'rear'),
  panelPort('rear', 'front'),
  {
    ...cabled,
    type: 'dcim/power-feeds',
    statusHues: { offline: 'gray', active: 'green', planned: 'blue', failed: 'red' },
    row: {
      fields: ['status', 'power_panel', 'type', 'cable_end', 'link_peers'],
      subtitle: source => [
        source.link('power_panel'),
        source.choice('type')?.label,
        destination(source),
      ],
    },
    parents: ['power_panel'],
  },
  {
    ...cabled,
    type: 'circuits/circuit-terminations',
    row: {
      fields: ['pp_info', 'cable_end', 'link_peers'],
      subtitle: source => [source.text('pp_info'), destination(source)],
    },
    parents: ['circuit'],
  },
];
