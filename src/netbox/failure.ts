export type TokenFault =
  | 'incomplete'
  | 'invalid'
  | 'expired'
  | 'disabled'
  | 'address'
  | 'inactive'
  /** NetBox never judged it: a proxy dropped or refused it, or the server predates v2 tokens. */
  | 'unseen';

export type Cause =
  | { kind: 'token'; fault: TokenFault }
  | { kind: 'version'; version: string }
  | { kind: 'redirect'; to: string }
  /** NetBox itself failed, or something in front of it answered with an error of its own. */
  | { kind: 'server'; status: number }
  /** NetBox found the request invalid. */
  | { kind: 'refused' }
  | { kind: 'tooLarge'; megabytes: number }
  | { kind: 'tooLong'; characters: number }
  | {
      kind:
        | 'offline'
        | 'unreachable'
        | 'certificate'
        | 'plainHttp'
        | 'timeout'
        | 'cutOff'
        | 'notApi'
        | 'notImage'
        | 'forbidden'
        | 'gone'
        | 'cancelled';
    };

/** The one error that leaves the NetBox layer. It never holds a request, a token or an answer. */
export class Failure extends Error {
  constructor(readonly why: Cause) {
    super(why.kind);
    this.name = 'Failure';
  }
}

export const failedWith = (error: unknown, ...kinds: Cause['kind'][]): boolean =>
  error instanceof Failure && kinds.includes(error.why.kind);

/** Anything else was thrown while reading an answer, so that answer was not what NetBox sends. */
export const asFailure = (error: unknown) =>
  error instanceof Failure ? error : new Failure({ kind: 'notApi' });

/** For a part that a least-privilege token may lack: gives null where it may not be read. */
export async function ifReadable<T>(loading: Promise<T>): Promise<T | null> {
  try {
    return await loading;
  } catch (error) {
    if (failedWith(error, 'forbidden', 'gone')) return null;
    throw error;
  }
}
