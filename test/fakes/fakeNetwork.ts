import { createListeners } from './listeners';

function fail() {
  throw new TypeError('Network request failed');
}

/** The phone's connection. It carries real requests, records them, and can be cut. */
export function fakeNetwork(realFetch) {
  const listeners = createListeners();
  const interceptors = new Map();
  const requests = [];
  const { promise: hungUp, resolve: hangUp } = Promise.withResolvers();
  let isOnline = true;

  function findAnswer(path) {
    const matches = (pattern) => pattern === path || pattern.test?.(path);
    return interceptors.get([...interceptors.keys()].find(matches));
  }

  return {
    requests,
    /** Fails every request that is still waiting for its answer, and settles `hungUp`. */
    hangUp,
    hungUp,
    isOnline: () => isOnline,
    onChange: listeners.add,
    setOnline(next) {
      isOnline = next;
      listeners.notify();
    },
    /**
     * `path` can be a pattern. `answer` gets a function that sends the real request. Returns a
     * function that stops this.
     */
    intercept(path, answer) {
      interceptors.set(path, answer);
      return () => interceptors.delete(path);
    },
    bodiesSentTo: (path) =>
      requests.filter((request) => request.path === path).map(({ body }) => JSON.parse(body)),
    async fetch(url, init) {
      if (!isOnline) fail();
      const path = new URL(url).pathname;
      requests.push({ path, url, method: init.method, body: init.body });
      const send = () => realFetch(url, init);
      const answer = findAnswer(path);
      return Promise.race([answer ? answer(send, init) : send(), hungUp.then(fail)]);
    },
  };
}
