const irregularForms: Record<string, string[]> = {
  be: ['am', 'is', 'are', 'was', 'were', 'been'],
  beat: ['beaten'],
  bite: ['bit', 'bitten'],
  bleed: ['bled'],
  blow: ['blew', 'blown'],
  break: ['broke', 'broken'],
  bring: ['brought'],
  build: ['built'],
  burn: ['burnt'],
  buy: ['bought'],
  catch: ['caught'],
  choose: ['chose', 'chosen'],
  come: ['came'],
  die: ['dying'],
  dig: ['dug'],
  do: ['did', 'done'],
  drink: ['drank', 'drunk'],
  drive: ['drove', 'driven'],
  eat: ['ate', 'eaten'],
  fall: ['fell', 'fallen'],
  feel: ['felt'],
  fight: ['fought'],
  find: ['found'],
  fling: ['flung'],
  get: ['got', 'gotten'],
  give: ['gave', 'given'],
  go: ['went', 'gone'],
  hang: ['hung'],
  have: ['has', 'had'],
  hear: ['heard'],
  hide: ['hid', 'hidden'],
  hold: ['held'],
  keep: ['kept'],
  know: ['knew', 'known'],
  lay: ['laid'],
  leap: ['leapt'],
  leave: ['left'],
  lie: ['lay', 'lying', 'laying'],
  lose: ['lost'],
  make: ['made'],
  meet: ['met'],
  pay: ['paid'],
  rewrite: ['rewrote', 'rewritten'],
  run: ['ran'],
  say: ['said'],
  see: ['saw', 'seen'],
  sell: ['sold'],
  send: ['sent'],
  shoot: ['shot'],
  sit: ['sat'],
  sleep: ['slept'],
  speak: ['spoke', 'spoken'],
  spend: ['spent'],
  stand: ['stood'],
  steal: ['stole', 'stolen'],
  swim: ['swam'],
  take: ['took', 'taken'],
  teach: ['taught'],
  tell: ['told'],
  think: ['thought', 'thoughts'],
  throw: ['threw', 'thrown'],
  tie: ['tying'],
  wake: ['woke', 'woken'],
  write: ['wrote', 'written'],
};

function regularForms(word: string): string[] {
  const stem = word.slice(0, -1);
  if (word.endsWith('e')) return [`${word}s`, `${word}d`, `${stem}ing`, `${word}ing`];

  const plain = [`${word}s`, `${word}es`, `${word}ed`, `${word}ing`];
  if (word.endsWith('y')) return [...plain, `${stem}ies`, `${stem}ied`];

  const doubled = word + word.slice(-1);
  return [...plain, `${doubled}ed`, `${doubled}ing`];
}

/** A word's plurals and tenses. Wrong guesses such as "cuting" only help with misspellings. */
export function formsOf(word: string): string[] {
  return [word, ...regularForms(word), ...(irregularForms[word] ?? [])];
}
