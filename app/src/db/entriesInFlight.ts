import { createObservable } from '../observable';
import type { Database } from './database';

type EntriesInFlight = {
  has(id: string): boolean;
  onChange(listener: () => void): () => void;
  during<Result>(ids: string[], send: () => Promise<Result>): Promise<Result>;
};

function createEntriesInFlight(): EntriesInFlight {
  const requests = createObservable<string[][]>([]);

  return {
    has: (id) => requests.get().some((ids) => ids.includes(id)),
    onChange: requests.subscribe,
    async during(ids, send) {
      requests.set([...requests.get(), ids]);
      try {
        return await send();
      } finally {
        requests.set(requests.get().filter((each) => each !== ids));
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
