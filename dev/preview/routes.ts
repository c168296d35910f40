/** What the preview's page and its server agree on. */
export const RELAY_PATH = '/__relay';
export const STAND_IN_PATH = '/__stand-in';

/** The relay's status for "no answer". The body has the reason. */
export const NO_ANSWER = 599;

interface RelayQuery {
  url: string;
  /** `keep` hands a redirect's status to the page. `followed` marks a request that follows one. */
  redirect?: 'keep' | 'followed';
}

export const relayUrl = (query: RelayQuery) => `${RELAY_PATH}?${new URLSearchParams({ ...query })}`;
