import type { Database } from './database';

type EntriesInFlight = {
  has(id: string): boolean;
  onChange(listener: () => void): () => void;
  during<Result>(ids: string[], send: () => Promise<Result>): Promise<Result>;
};

function createEntriesInFlight(): EntriesInFlight {
  const requests = new Set<string[]>();
  const listeners = new Set<() => void>();

  function notify(): void {
    for (const listener of listeners) listener();
  }

  return {
    has: (id) => [...requests].some((ids) => ids.includes(id)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async during(ids, send) {
      requests.add(ids);
      notify();
      try {
        return await send();
      } finally {
        requests.delete(ids);
        notify();
      }
    },
  };
}

const byDatabase = new WeakMap<Database, EntriesInFlight>();

/** The Vault entries that are `syncing`. It is never stored, so a kill cannot leave one stuck. */
export function entriesInFlight(db: Database): EntriesInFlight {
  const entries = byDatabase.get(db) ?? createEntriesInFlight();
  byDatabase.set(db, entries);
  return entries;
}
