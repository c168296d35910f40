/** Something that goes wrong in place of the real answer. */
export type Fault = (
  | { kind: 'status'; status: number }
  /** A proxy's or a Wi-Fi portal's own page. */
  | { kind: 'html'; status: number }
  | { kind: 'redirect'; to: string }
  | { kind: 'hang' | 'cutOff' | 'drop' }
) & {
  /** A regular expression for the requests that it hits, such as `^GET /api/dcim/`. Default: all. */
  match?: string;
};

/** How a stand-in behaves. Any of it can be changed while it runs. */
export interface Behaviour {
  version: string;
  /** The least time that an answer takes. */
  delayMs: number;
  pageCap: number;
  fault: Fault | null;
  /** Where NetBox is mounted, such as `/netbox`. */
  subPath: string;
  /** The origin that its links name, as behind a proxy. Default: the one that it was asked by. */
  linkOrigin: string | null;
  /** As behind a proxy that drops the token, on a server that lets anyone read. */
  anonymous: boolean;
}

export const USUAL_BEHAVIOUR: Behaviour = {
  version: '4.6.8',
  delayMs: 0,
  pageCap: 1000,
  fault: null,
  subPath: '',
  linkOrigin: null,
  anonymous: false,
};
