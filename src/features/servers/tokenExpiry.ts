import { t } from '../../i18n';
import { dayText } from '../../shared/format';
import type { ServerProfile } from './profiles';

const WARNING_MS = 14 * 24 * 60 * 60 * 1000;

/** When the profile's token expires, in words, and whether that is near enough to warn of. */
export function tokenExpiry({ tokenTerms }: ServerProfile, now: number) {
  if (!tokenTerms?.expiresAt) return undefined;
  const left = Date.parse(tokenTerms.expiresAt) - now;
  const date = dayText(tokenTerms.expiresAt);
  return {
    text: t(left > 0 ? 'servers.expires' : 'servers.expired', { date }),
    isNear: left <= WARNING_MS,
  };
}
