import { at } from '../../dataset';
import { upTo } from '../draft';
import { choice } from '../models/choices';
import { connect, LEADS, link } from '../parts/cables';
import { addCircuit } from '../parts/circuits';
import { addLag } from '../parts/devices';
import { access, addWanLink, tagged, type Subnet } from '../parts/subnets';
import type { Cage } from './cage';

export type CageSubnets = Record<'management' | 'servers' | 'storage' | 'transit', Subnet>;

const JUMBO_100G = { mtu: 9216, speed: 100_000_000, duplex: choice('full') };

/** The two core switches meet through a patch panel in each rack, with a trunk between. */
function cableCore({ net, device, ofKind }: Cage, subnets: CageSubnets) {
  const { servers, storage, transit } = subnets;
  connect(net, device('pp-01').port('Rear 1'), device('pp-02').port('Rear 1'), {
    ...LEADS.fibre,
    length: 8,
    description: 'Core trunk, in the overhead tray',
  });
  for (const side of upTo(2)) {
    const core = device(`core-0${side}`);
    const port = (number: number) => core.port(`Ethernet${number}`);
    addLag(core, 'Port-Channel1', ['Ethernet1', 'Ethernet2'], {
      ...tagged(...Object.values(subnets)),
      description: 'Core peer link',
    });
    for (const strand of upTo(2)) {
      Object.assign(port(strand), JUMBO_100G, { description: `Peer link, strand ${strand}` });
      connect(net, port(strand), device(`pp-0${side}`).port(`Front ${strand}`), LEADS.fibre);
    }
    const routed = { ...JUMBO_100G, ...access(transit) };
    const trunk = { ...JUMBO_100G, ...tagged(servers, storage) };
    link(net, port(3), device(`edge-0${side}`).port('Ethernet1'), LEADS.twinax, routed);
    link(net, port(4), device(`fw-0${side}`).port('Ethernet1'), LEADS.twinax, routed);
    link(net, port(5), device('leaf-01').port(`Ethernet${side}`), LEADS.optical, trunk);
    ofKind('hv', 'db', 'chassis', 'san').forEach((host, index) => {
      const vlans = host.kind === 'san' ? access(storage) : tagged(servers, storage);
      link(net, port(9 + index), host.port(`eth${side - 1}`), LEADS.optical, vlans);
    });
    upTo(8).forEach(number => (port(40 + number).enabled = false));
  }

  const core = device('core-01');
  connect(net, core.port('Ethernet6'), device('pp-01').port('Front 3'), {
    ...LEADS.fibre,
    description: 'Patched on this side only',
  });
  connect(net, core.port('Ethernet7'), [], {
    ...LEADS.optical,
    description: 'The loose end is coiled in the tray',
  });
}

function cableWebShop({ net, device }: Cage, { servers }: CageSubnets) {
  const port = (number: number) => device('leaf-01').port(`Ethernet${number}`);
  const uplink = (host: string) => device(host).port('eth0');
  const legs = upTo(4).map(number => uplink(`web-0${number}`));
  connect(net, port(3), legs, { ...LEADS.breakout, description: 'One 100G port to four servers' });
  [port(3), ...legs].forEach(end => Object.assign(end, access(servers)));
  const planned = { ...LEADS.twinax, status: choice('planned') };
  link(net, port(5), uplink('web-05'), LEADS.twinax, access(servers));
  link(net, port(6), uplink('web-06'), planned, access(servers));
  link(net, port(7), uplink('backup-01'), LEADS.twinax, access(servers));
}

function cableOutOfBand({ net, device, devices }: Cage, { management }: CageSubnets) {
  const running = devices.filter(({ record }) => at(record, 'status', 'value') === 'active');
  running
    .flatMap(one => (one.hardware.management ? [one.port(one.hardware.management)] : []))
    .forEach((port, index) => {
      const switchPort = device('oob-01').port(`Ethernet${index + 1}`);
      link(net, switchPort, port, LEADS.management, access(management));
    });
  running
    .filter(({ hardware }) => hardware.hasConsole)
    .forEach((one, index) => {
      const line = device('con-01').port(`Serial ${index + 1}`);
      connect(net, one.port('Console'), line, LEADS.console);
    });
}

function cableCarriers(cage: Cage) {
  const { net, device, code } = cage;
  for (const side of upTo(2)) {
    const handoff = device(`nid-0${side}`);
    link(net, device(`edge-0${side}`).port('Ethernet3'), handoff.port('port1'), LEADS.fibre);
    addCircuit(net, 'transit', [handoff.port('port2')], {
      commit_rate: 10_000_000,
      status: choice(side === 1 ? 'active' : 'provisioning'),
      description: `${code} internet, line ${side}`,
    });
  }
  addWanLink(cage, device('edge-01'), 'Ethernet4');
  addCircuit(net, 'wan', [device('edge-01').port('Ethernet4')], {
    commit_rate: 2_000_000,
    description: `${code} hub for the branches`,
  });
}

export function cableCage(cage: Cage, subnets: CageSubnets) {
  cableCore(cage, subnets);
  cableWebShop(cage, subnets);
  cableCarriers(cage);
  cableOutOfBand(cage, subnets);
}
