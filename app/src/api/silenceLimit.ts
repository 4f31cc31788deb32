/** Aborts a request that has fallen silent, and never one that is only slow. */
export type SilenceLimit = {
  signal: AbortSignal;
  /** Call it whenever something arrives. */
  restart(): void;
  /** Ends the request too, if it is still open. */
  end(): void;
};

/** The first wait is longer by `sendingMs`, since nothing is heard while a request goes out. */
export function startSilenceLimit(silenceMs: number, sendingMs = 0): SilenceLimit {
  const request = new AbortController();
  const abortIn = (ms: number) => setTimeout(() => request.abort(), ms);
  let timer = abortIn(sendingMs + silenceMs);

  return {
    signal: request.signal,
    restart() {
      clearTimeout(timer);
      timer = abortIn(silenceMs);
    },
    end() {
      clearTimeout(timer);
      request.abort();
    },
  };
}
