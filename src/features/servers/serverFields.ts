import type { ResolverResult } from 'react-hook-form';
import { cleanServerUrl, type UrlFault } from '../../netbox/connection/serverUrl';
import { cleanToken, holdsToken } from '../../netbox/connection/token';
import { visibleText } from '../../netbox/typedText';

const LONGEST_NAME = 40;

export interface TypedFields {
  name: string;
  url: string;
  token: string;
}

export interface CleanFields {
  name: string;
  baseUrl: string;
  /** Null keeps the saved token. */
  token: string | null;
}

export type FieldFault =
  | `url.${UrlFault}`
  | `name.${'length' | 'token'}`
  | `token.${'empty' | 'incomplete' | 'newAddress' | 'gone'}`;

function nameFault(name: string): FieldFault | undefined {
  // A name is shown on screen and stored outside the keychain.
  if (holdsToken(name)) return 'name.token';
  const characters = [...name].length;
  return characters < 1 || characters > LONGEST_NAME ? 'name.length' : undefined;
}

/** The form's rules. `savedUrl` is the one address for which a saved token may be kept. */
export const serverFields =
  (savedUrl: string | undefined) =>
  (typed: TypedFields): ResolverResult<TypedFields, CleanFields> => {
    const name = visibleText(typed.name);
    const url = cleanServerUrl(typed.url);
    const token = cleanToken(typed.token);

    function tokenFault(): FieldFault | undefined {
      if (visibleText(typed.token) !== '') return token ? undefined : 'token.incomplete';
      if (savedUrl === undefined) return 'token.empty';
      return 'baseUrl' in url && url.baseUrl !== savedUrl ? 'token.newAddress' : undefined;
    }

    const faults = Object.entries({
      name: nameFault(name),
      url: 'fault' in url && `url.${url.fault}`,
      token: tokenFault(),
    }).flatMap(([field, type]) => (type ? [[field, { type }] as const] : []));

    return 'baseUrl' in url && faults.length === 0
      ? { values: { name, baseUrl: url.baseUrl, token }, errors: {} }
      : { values: {}, errors: Object.fromEntries(faults) };
  };
