// Built-ins that Node, browsers and tsc accept, but that Hermes 250829098 (React Native 0.86) lacks and Expo does not add.
const message = 'Hermes lacks this, so it would throw on a phone.';

const GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
];

const STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const METHODS = ['getOrInsert', 'getOrInsertComputed', 'toBase64', 'toHex', 'toSorted', 'transferToFixedLength'];

const ITERATOR_HELPERS = '^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$';

// Lint has no types, so an iterator is known by the call that makes it. `Object.keys(x)` has an argument, and is an array.
const ITERATOR =
  ':matches([callee.property.name=/^(entries|keys|values)$/][arguments.length=0], [callee.property.name=matchAll])';

/** Options for ESLint's no-restricted-globals, no-restricted-properties and no-restricted-syntax. */
export const hermesGaps = {
  globals: GLOBALS.map((name) => ({ name, message })),
  properties: [
    ...Object.entries(STATICS).flatMap(([object, names]) => names.map((property) => ({ object, property, message }))),
    ...METHODS.map((property) => ({ property, message })),
  ],
  syntax: {
    selector: `MemberExpression[property.name=/${ITERATOR_HELPERS}/] > CallExpression.object${ITERATOR}`,
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
  },
};
