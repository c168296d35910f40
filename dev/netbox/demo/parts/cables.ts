import { isActive, pathFrom } from '../../cablePaths';
import { recordsOf, type Item } from '../../dataset';
import { padded, type Draft } from '../draft';
import { choice } from '../models/choices';
import type { Fields } from '../models/model';

export const LEADS = {
  fibre: { type: 'smf-os2', color: 'ffeb3b' },
  twinax: { type: 'dac-passive', color: '111111' },
  optical: { type: 'aoc', color: '00ffff' },
  copper: { type: 'cat6', color: '2196f3' },
  management: { type: 'cat6', color: '4caf50' },
  console: { type: 'cat5e', color: 'ff9800' },
  powerA: { type: 'power', color: 'f44336' },
  powerB: { type: 'power', color: '3f51b5' },
  breakout: { type: 'dac-passive', color: '111111', profile: choice('breakout-1c4p-4c1p') },
};

/** Either end is a port, or a list of none or several. */
export function connect(net: Draft, a: Item | Item[], b: Item | Item[], fields: Fields) {
  const [aPorts, bPorts] = [[a].flat(), [b].flat()];
  const id = net.nextId('dcim/cables');
  const cable = net.add('dcim/cables', {
    // As in any real room, some were never labelled.
    label: id % 10 === 0 ? '' : `C-${padded(id + 2000, 5)}`,
    length: net.between(2, 6) / 2,
    a_terminations: aPorts.map(port => net.anyLink('object', port)),
    b_terminations: bPorts.map(port => net.anyLink('object', port)),
    ...fields,
  });
  const plugIn = (cable_end: string, ports: Item[], peers: Item[]) =>
    ports.forEach((port, index) => {
      Object.assign(port, {
        cable,
        cable_end,
        link_peers: peers,
        link_peers_type: net.tableOf(peers[0])?.objectType ?? null,
        _occupied: true,
      });
      net.add('dcim/cable-terminations', {
        display: `Cable ${cable.display} to ${port.display}`,
        cable: id,
        cable_end,
        ...net.anyLink('termination', port),
        ...(cable.profile ? { connector: index + 1, positions: peers.map((_, n) => n + 1) } : {}),
      });
    });
  plugIn('A', aPorts, bPorts);
  plugIn('B', bPorts, aPorts);
}

/** Cables a switch's port to the uplink of a device below it, and gives both the same settings. */
export function link(net: Draft, a: Item, b: Item, lead: Fields, settings?: Fields) {
  connect(net, a, b, lead);
  Object.assign(a, { description: `To ${(b.device as Item).name}` }, settings);
  Object.assign(b, { description: 'Uplink' }, settings);
}

/** Once all cables are in, tells each port what is at the far end of its path. */
export function followCables(net: Draft) {
  for (const { termination } of recordsOf(net, 'dcim/cable-terminations')) {
    const port = termination as Item;
    const path = 'connected_endpoints' in port ? pathFrom(net, port) : undefined;
    if (path?.ending !== 'complete') continue;
    const ends = path.steps.at(-1);
    port.connected_endpoints = ends;
    port.connected_endpoints_type = net.tableOf(ends?.[0])?.objectType;
    port.connected_endpoints_reachable = isActive(path);
  }
}
