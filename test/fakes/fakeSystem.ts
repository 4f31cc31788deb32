export function fakeCrashes() {
  let report = null;
  return {
    /** An error that nothing caught. Resolves once the app has reported it. */
    crash: async (error, isFatal = true) => report?.(error, isFatal),
    onUncaught(next) {
      report = next;
      return () => (report = null);
    },
  };
}

export function fakeKeepAwake() {
  const holds = new Set();

  function keepAwake() {
    const letSleep = () => void holds.delete(letSleep);
    holds.add(letSleep);
    return letSleep;
  }
  return Object.assign(keepAwake, { isHeld: () => holds.size > 0 });
}

/** `starts` is 'ready', 'failed' or 'never'. */
export function fakeEditorPage() {
  return { starts: 'ready' };
}
