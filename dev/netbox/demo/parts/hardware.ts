import { upTo } from '../draft';

export interface Hardware {
  maker: string;
  model: string;
  role: keyof typeof ROLE_COLOURS;
  height: number;
  platform?: string;
  halfDepth?: boolean;
  /** Each interface's name and type. */
  interfaces?: [string, string][];
  /** The name of its interface for management only. */
  management?: string;
  hasConsole?: boolean;
  consoleLines?: number;
  inlets?: number;
  watts?: number;
  outlets?: number;
  bays?: number;
  isBlade?: boolean;
  /** A patch panel: its rear ports, the front ports on each, and the connectors of both. */
  panel?: { trunks: number; strands: number; front: string; rear: string };
}

export const ROLE_COLOURS = {
  'Access point': '00bcd4',
  'Access switch': '03a9f4',
  'Blade chassis': '607d8b',
  'Carrier handoff': 'ff9800',
  'Console server': '795548',
  'Core switch': '3f51b5',
  Database: 'e91e63',
  Firewall: 'f44336',
  Hypervisor: '009688',
  'Leaf switch': '2196f3',
  'Patch panel': '9e9e9e',
  Power: 'ffc107',
  Router: '9c27b0',
  Server: '4caf50',
  Storage: 'ff5722',
};

const [COPPER, TEN_GIG] = ['1000base-t', '10gbase-x-sfpp'];
const [SFP28, QSFP28] = ['25gbase-x-sfp28', '100gbase-x-qsfp28'];

const run = (stem: string, first: number, last: number, type: string) =>
  upTo(last - first + 1).map((n): [string, string] => [`${stem}${first + n - 1}`, type]);

const NETWORK = { maker: 'Norvane Networks', platform: 'NorOS 12', height: 1, hasConsole: true };
const BACKBONE = { ...NETWORK, management: 'Management1', inlets: 2, watts: 240 };
const CLOSET = { ...NETWORK, halfDepth: true, inlets: 1, watts: 90 };
const COMPUTER = {
  maker: 'Quillon Systems',
  platform: 'Debian 13',
  interfaces: run('eth', 0, 1, SFP28),
};
const SERVER = { ...COMPUTER, management: 'bmc', inlets: 2, watts: 320 };
const STORAGE = {
  maker: 'Deepwell Storage',
  role: 'Storage',
  height: 4,
  inlets: 2,
  watts: 280,
} as const;
const PANEL = { maker: 'Glasswire', role: 'Patch panel', height: 1, halfDepth: true } as const;
const POWER = { maker: 'Ampfield Power', role: 'Power', halfDepth: true, inlets: 1 } as const;

export const HARDWARE = {
  core: {
    ...BACKBONE,
    model: 'NV-9048',
    role: 'Core switch',
    height: 2,
    interfaces: [...run('Ethernet', 1, 8, QSFP28), ...run('Ethernet', 9, 48, SFP28)],
  },
  leaf: {
    ...BACKBONE,
    model: 'NV-5012',
    role: 'Leaf switch',
    interfaces: [...run('Ethernet', 1, 4, QSFP28), ...run('Ethernet', 5, 12, SFP28)],
  },
  edge: {
    ...BACKBONE,
    model: 'NR-700',
    role: 'Router',
    interfaces: [...run('Ethernet', 1, 2, QSFP28), ...run('Ethernet', 3, 6, TEN_GIG)],
  },
  fw: {
    ...BACKBONE,
    model: 'Rampart 400',
    role: 'Firewall',
    height: 2,
    interfaces: run('Ethernet', 1, 4, QSFP28),
  },
  oob: {
    ...CLOSET,
    model: 'NV-1024',
    role: 'Access switch',
    interfaces: run('Ethernet', 1, 24, COPPER),
  },
  sw: {
    ...CLOSET,
    model: 'NV-2016P',
    role: 'Access switch',
    interfaces: run('Ethernet1/', 1, 16, COPPER),
  },
  rtr: {
    ...CLOSET,
    model: 'NR-120',
    role: 'Router',
    interfaces: [...run('Ethernet', 1, 1, TEN_GIG), ...run('Ethernet', 2, 4, COPPER)],
  },
  con: {
    ...CLOSET,
    model: 'NC-8',
    role: 'Console server',
    management: 'Management1',
    hasConsole: false,
    consoleLines: 8,
  },
  ap: {
    maker: NETWORK.maker,
    model: 'Aerie 6',
    role: 'Access point',
    height: 0,
    halfDepth: true,
    interfaces: [...run('eth', 0, 0, COPPER), ...run('radio', 0, 0, 'ieee802.11ax')],
  },
  nid: {
    ...PANEL,
    model: 'Handoff 10G',
    role: 'Carrier handoff',
    height: 0.5,
    interfaces: run('port', 1, 2, TEN_GIG),
    inlets: 1,
    watts: 15,
  },
  web: { ...SERVER, model: 'Q110', role: 'Server', height: 1 },
  hv: { ...SERVER, model: 'Q240', role: 'Hypervisor', height: 2 },
  db: { ...SERVER, model: 'Q480', role: 'Database', height: 4 },
  backup: { ...SERVER, model: 'Q460 Vault', role: 'Server', height: 4 },
  chassis: { ...SERVER, model: 'QB-8000', role: 'Blade chassis', height: 8, watts: 900, bays: 4 },
  blade: { ...COMPUTER, model: 'QB-80', role: 'Server', height: 0, isBlade: true },
  san: { ...STORAGE, model: 'Cistern 24F', management: 'bmc', interfaces: COMPUTER.interfaces },
  shelf: { ...STORAGE, model: 'Cistern 24X' },
  tape: { ...STORAGE, model: 'Archive 48' },
  pp: {
    ...PANEL,
    model: 'LC-24 Fibre',
    panel: { trunks: 2, strands: 6, front: 'lc', rear: 'mpo' },
  },
  patch: {
    ...PANEL,
    model: 'C6-12 Copper',
    panel: { trunks: 12, strands: 1, front: '8p8c', rear: '110-punch' },
  },
  pdu: { ...POWER, model: 'Strip 12V', height: 0, outlets: 12 },
  ups: { ...POWER, model: 'Reserve 1500', height: 2, outlets: 4 },
} satisfies Record<string, Hardware>;

/** As it appears in a device's name. */
export type HardwareKind = keyof typeof HARDWARE;
