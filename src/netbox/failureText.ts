import { t } from '../i18n';
import type { Cause } from './failure';

/** What happened, and what to do about it. */
export function failureText(why: Cause): { title: string; advice: string } {
  const facts = { version: '', to: '', status: '', megabytes: '', characters: '', ...why };
  if (why.kind === 'token') {
    return { title: t('failures.token.title'), advice: t(`failures.token.${why.fault}`) };
  }
  const isWrongHost = why.kind === 'server' && why.status === 400;
  return {
    title: t(`failures.${why.kind}.title`, facts),
    advice: isWrongHost ? t('failures.server.wrongHost') : t(`failures.${why.kind}.advice`, facts),
  };
}
