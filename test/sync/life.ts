/** One launch of the app. Once it is killed, nothing that it tries has any effect. */
export function createLife() {
  let callsLeft = Infinity;

  function guard(method) {
    return (...args) => {
      callsLeft -= 1;
      if (callsLeft < 0) throw new Error('The app was killed.');
      return method(...args);
    };
  }

  return {
    isOver: () => callsLeft < 0,
    /** Each SQL statement counts as a call, so most kills land inside a transaction. */
    endAfter(calls: number) {
      callsLeft = Math.min(callsLeft, calls);
    },
    spare() {
      callsLeft = Infinity;
    },
    /** The same service, for as long as this launch lasts. */
    limit(service) {
      const methods = Object.entries(service).filter(([, value]) => typeof value === 'function');
      return Object.fromEntries(methods.map(([name, method]) => [name, guard(method)]));
    },
  };
}
