const WORDS = /words-\d+/g;

export function wordsIn(body): string[] {
  return JSON.stringify(body).match(WORDS) ?? [];
}

/** What the member did, and what was on the screen when they did it. It knows nothing of sync. */
export function createLedger(tell) {
  const changes = [];
  let wordCount = 0;

  return {
    changes,
    newWords: () => `words-${++wordCount}`,
    /**
     * Runs a save that turns what was `seen` into `body`. One that a kill cut short is not `isSure`:
     * it may or may not have happened.
     */
    async record(phone, { collection, id, body: seen = null }, body, save) {
      const change = { phone: phone.name, collection, id, seen, body, isSure: false };
      changes.push(change);
      const verb = body === null ? 'deletes' : `writes [${wordsIn(body)}] over`;
      tell(`${phone.name} ${verb} [${wordsIn(seen)}] in ${collection}/${id}`);

      const saved = await save();
      change.isSure = true;
      change.id = saved?.id ?? id;
      change.isInCopy = change.id !== id;
      if (change.isInCopy) tell(`…which goes to the copy ${change.id}`);
      return saved;
    },
  };
}
