import { visibleText } from '../typedText';

/**
 * NetBox makes secrets of 40 characters. A space before that many is a wrapped line, and one after
 * is the end of the token.
 */
const AFTER_PREFIX = /^(\s*[a-z\d])+\s*\.(\s*[\w-]){1,40}[\w-]*/i;

/** The bare v2 token from a header, a command or a message. Null unless that has exactly one. */
export function cleanToken(typed: string): string | null {
  const [, ...rests] = visibleText(typed).split(/nbt_/i);
  const found = rests.flatMap(rest => AFTER_PREFIX.exec(rest)?.[0].replace(/\s/g, '') ?? []);
  return new Set(found).size === 1 ? `nbt_${found[0]}` : null;
}

/** For text that is shown, stored or sent, and so must not have one. */
export const holdsToken = (text: string) => /nbt_\w+\./i.test(text);
