// Tests run on Node, so only lint notices what the phone's engine lacks.
function lacks(instead) {
  return `Hermes lacks this. ${instead}`;
}

export const hermesGlobals = [
  { name: 'crypto', message: lacks('Use the random or cipher service.') },
  { name: 'Buffer', message: lacks('Use Uint8Array.') },
  { name: 'Temporal', message: lacks('Use date-fns.') },
  { name: 'WebAssembly', message: lacks('Use a native module.') },
];

export const hermesProperties = [
  { property: 'toSorted', message: lacks('Copy the array and sort the copy.') },
  { object: 'Array', property: 'fromAsync', message: lacks('Use a loop.') },
  { object: 'RegExp', property: 'escape', message: lacks('Search with includes.') },
  ...['fromBase64', 'toBase64', 'fromHex', 'toHex'].map((property) => ({
    property,
    message: lacks('Use @scure/base or @noble/hashes.'),
  })),
  {
    object: 'Intl',
    allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
    message: lacks('Write the words out.'),
  },
];

export const hermesSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: lacks('Use the u flag.') },
];

/** The preview and the tests honour these props on anything. A phone does not. */
export const ariaSyntax = [
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|FlashList|ScrollView|Switch|WebView)$/] > JSXAttribute[name.name=/^aria-/]',
    message: 'On a phone this component ignores aria- props. Use its accessibility props.',
  },
];

export const clockSyntax = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({
  selector,
  message: 'Take the time as an argument, or from the clock service.',
}));
