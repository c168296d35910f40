const NOT_ON_HERMES =
  'Hermes lacks this: it passes in a browser and in Jest, and fails on a phone.';

const missing = (object, ...properties) =>
  properties.map(property => ({ object, property, message: NOT_ON_HERMES }));

/** Rules for the code that ships, against what works everywhere except on a phone. */
export const phoneRules = {
  'no-console': 'error',
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone', 'crypto', 'document', 'window', 'localStorage'].map(
      name => ({ name, message: NOT_ON_HERMES }),
    ),
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message: "React Native's own is a few regular expressions. Use react-native-url-polyfill.",
    })),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
      name,
      message: 'Requests go through the NetBox client.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...missing('AbortSignal', 'timeout', 'any'),
    ...missing('Object', 'groupBy'),
    ...missing('Map', 'groupBy'),
    ...missing('Intl', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'),
    ...missing(undefined, 'toSorted', 'throwIfAborted'),
    ...['url', 'ipv6'].map(property => ({
      object: 'z',
      property,
      message: 'It relies on the global URL, which accepts anything on a phone.',
    })),
  ],
};
