const irregularForms: Record<string, string[]> = {
  be: ['am', 'is', 'are', 'was', 'were', 'been'],
  beat: ['beaten'],
  bite: ['bit', 'bitten'],
  bleed: ['bled'],
  blow: ['blew', 'blown'],
  break: ['broke', 'broken'],
  bring: ['brought'],
  burn: ['burnt'],
  buy: ['bought'],
  catch: ['caught'],
  choose: ['chose', 'chosen'],
  come: ['came'],
  die: ['dying'],
  do: ['did', 'done'],
  drink: ['drank', 'drunk'],
  drive: ['drove', 'driven'],
  eat: ['ate', 'eaten'],
  fall: ['fell', 'fallen'],
  feel: ['felt'],
  find: ['found'],
  get: ['got', 'gotten'],
  give: ['gave', 'given'],
  go: ['went', 'gone'],
  hang: ['hung'],
  have: ['has', 'had'],
  hide: ['hid', 'hidden'],
  hold: ['held'],
  keep: ['kept'],
  know: ['knew', 'known'],
  lay: ['laid'],
  leave: ['left'],
  lie: ['lay', 'lying', 'laying'],
  lose: ['lost'],
  make: ['made'],
  meet: ['met'],
  pay: ['paid'],
  run: ['ran'],
  say: ['said'],
  see: ['saw', 'seen'],
  sell: ['sold'],
  send: ['sent'],
  shoot: ['shot'],
  sit: ['sat'],
  sleep: ['slept'],
  stand: ['stood'],
  steal: ['stole', 'stolen'],
  take: ['took', 'taken'],
  teach: ['taught'],
  tell: ['told'],
  think: ['thought', 'thoughts'],
  throw: ['threw', 'thrown'],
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
