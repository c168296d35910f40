import { t } from '../../i18n';
import { stepsFrom } from '../pictures/pathSteps';
import { fullName, isSameRecord, type RecordLink } from '../records/model';
import type { Source } from '../records/source';
import { linksValue, textValue } from '../records/values';
import type { GroupSpec, Kind } from './kind';

/** One end of a cable or a path: its first port, and how many more there are. */
export function endName([first, ...others]: RecordLink[]): string | undefined {
  return first && fullName(first) + (others.length > 0 ? ` +${others.length}` : '');
}

/** Where a port leads: to its far end, or else as far as its own cable goes. */
export function destination(source: Source): string | undefined {
  const end =
    endName(source.links('connected_endpoints')) ??
    endName(source.links('link_peers')) ??
    (source.choice('cable_end') && t('records.looseEnd'));
  return end && `→ ${end}`;
}

/** A port's second line: its device, and where it leads or else what it is. */
export const portSubtitle = (source: Source) => [
  source.link('device'),
  destination(source) ?? source.choice('type')?.label,
];

const UNCABLED_TYPES = ['virtual', 'lag', 'bridge'];

export const connectionGroup: GroupSpec = {
  title: 'connection',
  fields: [
    'connected_endpoints',
    {
      label: 'link_peers',
      read(source) {
        const ends = source.links('connected_endpoints');
        const peers = source.links('link_peers');
        const isDirect = peers.every((peer, index) => isSameRecord(peer, ends[index]));
        return isDirect ? undefined : linksValue(peers);
      },
    },
    'cable',
    'cable_end',
    'wireless_link',
    {
      label: 'path',
      read(source) {
        const reachable = source.flag('connected_endpoints_reachable');
        const isLinked = source.link('cable') ?? source.link('wireless_link');
        if (source.flag('mark_connected')) return textValue(t('records.markedConnected'));
        if (reachable) return textValue(t('records.reachable'));
        if (isLinked) return reachable === false ? textValue(t('records.notReachable')) : undefined;
        const takesCable = !UNCABLED_TYPES.includes(source.choice('type')?.value ?? '');
        return takesCable ? textValue(t('records.notConnected')) : undefined;
      },
    },
  ],
};

export const portPicture: Kind['picture'] = ({ type, id }, source) =>
  source.link('cable') && {
    of: 'path',
    subject: { type, id },
    ends: [[{ type, id }]],
    hop: stepsFrom([[source], [source.nested('cable')], source.list('link_peers')]),
  };
