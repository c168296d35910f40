const NOT_ON_HERMES =
  'Hermes lacks this: it passes in a browser and in Jest, and fails on a phone.';

const words = text => text.trim().split(/\s+/);

const MISSING_GLOBALS = words(`
  FinalizationRegistry Iterator TextDecoder WebAssembly crypto document localStorage location
  navigator sessionStorage structuredClone window
`);

/** TypeScript lets any attribute with a hyphen through, and React Native reads only these. */
const ARIA_ATTRIBUTES = words(`
  busy checked disabled expanded hidden label labelledby live modal selected
  valuemax valuemin valuenow valuetext
`);

const missing = (object, properties) =>
  words(properties).map(property => ({ object, property, message: NOT_ON_HERMES }));

/** Rules for the code that ships, against what works everywhere except on a phone. */
export const phoneRules = {
  'no-console': 'error',
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message: NOT_ON_HERMES })),
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message: "React Native's own is a few regular expressions. Use react-native-url-polyfill.",
    })),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
      name,
      message: 'Requests go through the NetBox client.',
    })),
    { name: '__DEV__', message: 'What only a debug build needs belongs in dev/phone.tsx.' },
  ],
  'no-restricted-properties': [
    'error',
    ...missing('AbortSignal', 'abort any timeout'),
    ...missing('Array', 'fromAsync'),
    ...missing('Object', 'groupBy'),
    ...missing('Map', 'groupBy'),
    ...missing('Intl', 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter'),
    ...missing('signal', 'reason'),
    ...missing(undefined, 'formatToParts throwIfAborted toSorted'),
    ...['url', 'httpUrl', 'ipv6', 'cidrv6'].map(property => ({
      object: 'z',
      property,
      message: 'It relies on the global URL, which accepts anything on a phone.',
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: NOT_ON_HERMES },
    {
      selector: `JSXAttribute[name.name=/^aria-(?!(${ARIA_ATTRIBUTES.join('|')})$)/]`,
      message: 'React Native ignores this attribute, so only a browser announces it.',
    },
    {
      selector:
        "JSXAttribute[name.name=/^aria-value(max|min|now)$/]:not([value.expression.raw=/^\\d+$/], [value.expression.callee.property.name='round'])",
      message: 'A phone takes only a whole number here. Use Math.round.',
    },
    {
      selector: "JSXAttribute[name.name='accessibilityRole']",
      message: 'Some of its values crash Android. Use `role`.',
    },
    {
      selector:
        ':matches(Property[key.name=/^font(Weight|Style)$/], JSXAttribute[name.name=/^font(Weight|Style)$/])',
      message: "Android then falls back to the system's font. Use one of the theme's `fonts`.",
    },
  ],
};
