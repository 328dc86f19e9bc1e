import { createContext, runInContext } from 'node:vm';

/** What Node has and a phone's Hermes lacks, on one platform or both. */
const LACKING = [
  ...[
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'Locale',
    'DurationFormat',
    'supportedValuesOf',
  ].map(name => `Intl.${name}`),
  'Intl.NumberFormat.prototype.formatToParts',
  'Intl.NumberFormat.prototype.formatRange',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Array.prototype.toSorted',
  'Array.fromAsync',
  'String.prototype.isWellFormed',
  'String.prototype.toWellFormed',
  ...['Iterator', 'FinalizationRegistry', 'SharedArrayBuffer', 'Atomics', 'WebAssembly'].map(
    name => `globalThis.${name}`,
  ),
];

/** A realm with Hermes's built-ins and `globals`. Anything else must come from the bundle's own polyfills. */
export function hermesLike(globals) {
  const realm = createContext({
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    TextEncoder,
    atob,
    btoa,
    ...globals,
  });
  runInContext(LACKING.map(path => `delete ${path};`).join(''), realm);
  return realm;
}
