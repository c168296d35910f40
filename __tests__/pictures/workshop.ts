import { DATA_ORIGIN } from '../../dev/netbox/dataset';
import { briefOf } from '../../dev/netbox/links';

export const choice = value => ({ value, label: value[0].toUpperCase() + value.slice(1) });

export const upTo = count => Array.from({ length: count }, (_, index) => index + 1);

/** Adds racks, cabling and prefixes to a stand-in's data, so that a test knows every figure. */
export function workshop({ data }) {
  let id = 900_000;
  const brief = record => briefOf(data, record);

  function add(type, display, fields = {}) {
    const url = `${DATA_ORIGIN}/api/${type}/${++id}/`;
    const record = { id, url, display: display || `#${id}`, ...fields };
    data.endpoints[type].records = [...data.endpoints[type].records, record];
    return record;
  }

  const device = (name, fields) =>
    add('dcim/devices', name, { name, status: choice('active'), ...fields });

  function rack(units, fields) {
    const record = add('dcim/racks', 'T1', { u_height: units, starting_unit: 1, ...fields });
    const role = add('dcim/device-roles', 'Server', { color: '3f51b5' });
    return {
      record,
      mount(
        name,
        position,
        { height = 1, deep = true, counted = true, face = 'front', ...rest } = {},
      ) {
        const type = add('dcim/device-types', `${name} type`, {
          u_height: height,
          is_full_depth: deep,
          exclude_from_utilization: !counted,
        });
        const links = { rack: brief(record), role: brief(role), device_type: brief(type) };
        return device(name, { ...links, position, face: position && choice(face), ...rest });
      },
      reserve: (reserved, description) =>
        add('dcim/rack-reservations', 'Reservation', {
          rack: brief(record),
          units: reserved,
          description,
        }),
    };
  }

  const port = (host, name, type = 'dcim/interfaces', fields = {}) =>
    add(type, name, { name, device: brief(host), cable: null, ...fields });

  function panel(name, positions) {
    const host = device(name);
    const rear = port(host, 'Trunk', 'dcim/rear-ports', { positions });
    const fronts = upTo(positions).map(position =>
      port(host, `Port ${position}`, 'dcim/front-ports', {
        positions: 1,
        rear_ports: [{ position: 1, rear_port: rear.id, rear_port_position: position }],
      }),
    );
    rear.front_ports = fronts.map((front, index) => ({
      position: index + 1,
      front_port: front.id,
      front_port_position: 1,
    }));
    return { rear, fronts };
  }

  function cable(label, a, b, fields) {
    const record = add('dcim/cables', label, { label, status: choice('connected'), ...fields });
    const ends = { A: [a].flat(), B: [b].flat() };
    for (const [end, ports] of Object.entries(ends)) {
      const link_peers = ends[end === 'A' ? 'B' : 'A'].map(brief);
      ports.forEach(one =>
        Object.assign(one, { cable: brief(record), cable_end: end, link_peers }),
      );
      record[`${end.toLowerCase()}_terminations`] = ports.map(one => ({ object: brief(one) }));
    }
    return record;
  }

  /** Gives its two ends. `farPlace` is where the Z end is. */
  function circuit(cid, farPlace) {
    const provider = brief(add('circuits/providers', 'Carrier'));
    const record = add('circuits/circuits', cid, { provider });
    return ['A', 'Z'].map(term_side => {
      const end = add('circuits/circuit-terminations', `${cid}: Termination ${term_side}`, {
        circuit: brief(record),
        term_side,
        termination: farPlace && term_side === 'Z' ? brief(farPlace) : null,
      });
      record[`termination_${term_side.toLowerCase()}`] = brief(end);
      return end;
    });
  }

  /** A routing table with nothing in it yet. */
  function vrf() {
    const own = { vrf: brief(add('ipam/vrfs', 'Test')), status: choice('active') };
    return {
      prefix: (prefix, fields) => add('ipam/prefixes', prefix, { ...own, prefix, ...fields }),
      address: address => add('ipam/ip-addresses', address, { ...own, address }),
      range: (start_address, end_address, mark_utilized) =>
        add('ipam/ip-ranges', start_address, { ...own, start_address, end_address, mark_utilized }),
    };
  }

  const host = name => port(device(name), 'eth0');

  /** 12U, of which devices fill five and a reservation two. */
  function mixedRack() {
    const { record, mount, reserve } = rack(12);
    const chassis = mount('chassis', 1, { height: 2 });
    reserve([4, 5], 'Storage');
    return {
      record,
      chassis,
      patch: mount('patch', 12, { deep: false }),
      console: mount('console', 11, { deep: false, face: 'rear' }),
      upper: mount('upper', 8.5, { height: 0.5, status: choice('failed') }),
      lower: mount('lower', 8, { height: 0.5 }),
      blade: mount('blade', null, { height: 0, parent_device: brief(chassis) }),
    };
  }

  /** Two panels and the trunk between them, with a pair of hosts on each of the first strands. */
  function trunk(strands, pairs) {
    const [near, far] = [panel('near-panel', strands), panel('far-panel', strands)];
    const look = { type: 'smf-os2', color: 'ffeb3b', length: 12, length_unit: choice('m') };
    const record = cable('TRUNK', near.rear, far.rear, look);
    const starts = upTo(pairs).map(pair => {
      const start = host(`left-${pair}`);
      cable(`L${pair}`, start, near.fronts[pair - 1]);
      cable(`R${pair}`, far.fronts[pair - 1], host(`right-${pair}`));
      return start;
    });
    return { record, near, far, starts };
  }

  return { add, device, rack, port, host, panel, cable, circuit, vrf, mixedRack, trunk };
}
