import { type Context, createContext, runInContext } from 'node:vm';

/** The built-ins of V8 that `lib/VM/JSLib` of Hermes 250829098.0.17 does not define. */
const UNSUPPORTED_BUILT_INS: Record<string, string[]> = {
  Array: ['fromAsync'],
  'Array.prototype': ['toSorted'],
  'ArrayBuffer.prototype': ['resize', 'transfer', 'transferToFixedLength'],
  'Object.getPrototypeOf(Uint8Array.prototype)': ['toReversed', 'toSorted', 'with'],
  'Object.getPrototypeOf(Object.getPrototypeOf([].values()))':
    'drop every filter find flatMap forEach map reduce some take toArray'.split(' '),
  Uint8Array: ['fromBase64', 'fromHex'],
  'Uint8Array.prototype': ['toBase64', 'toHex'],
  Intl: 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf'.split(
    ' ',
  ),
  'Intl.DateTimeFormat.prototype': ['formatRange', 'formatRangeToParts'],
  'Intl.NumberFormat.prototype': ['formatRange', 'formatRangeToParts'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  globalThis: [
    'Atomics',
    'FinalizationRegistry',
    'Float16Array',
    'Iterator',
    'SharedArrayBuffer',
    'WebAssembly',
    'console',
  ],
};

/** Returns a V8 context with the globals of Hermes. It has no Node API, and so no network or file access. */
export function createHermesContext(): Context {
  const context = createContext({ atob, btoa, HermesInternal: { hasPromise: () => true } });
  for (const [objectExpression, names] of Object.entries(UNSUPPORTED_BUILT_INS)) {
    for (const name of names) runInContext(`delete ${objectExpression}.${name}`, context);
  }
  context.TextEncoder = class extends TextEncoder {
    override encode(text = '') {
      return encodeInContext(text, context);
    }
  };
  return context;
}

/** Returns the UTF-8 bytes of `text` in an array that passes `instanceof Uint8Array` inside `context`. */
export function encodeInContext(text: string, context: Context): Uint8Array<ArrayBuffer> {
  return (runInContext('Uint8Array', context) as Uint8ArrayConstructor).from(Buffer.from(text));
}
