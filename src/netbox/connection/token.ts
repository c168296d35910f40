import { unquoted } from '../typedText';

const V2_TOKEN = /^nbt_[A-Za-z\d]+\.[\w-]+$/;

/** The bare v2 token from what was pasted, or null where it holds no whole one. */
export function cleanToken(typed: string): string | null {
  const token = unquoted(typed)
    .replace(/[\s"'`‘’“”]/g, '')
    .replace(/^(authorization:?)?(bearer|token:?)*/i, '');
  return V2_TOKEN.test(token) ? token : null;
}
