import { DatabaseSync } from 'node:sqlite';

/** Real SQLite behind the app's `Connection`. */
export function connectionTo(sqlite) {
  return {
    // Copied, because the driver's rows have no prototype and its arrays belong to another realm.
    all: async (sql, params = []) =>
      Array.from(sqlite.prepare(sql).all(...params), (row) => ({ ...row })),
    run: async (sql, params = []) => void sqlite.prepare(sql).run(...params),
    exec: async (script) => sqlite.exec(script),
    // It stays open, so that the next launch finds what this one stored.
    close: async () => {},
  };
}

export function fakeDatabaseFiles() {
  const files = new Map();
  return {
    files,
    exists: async (name) => files.has(name),
    async open(name, key) {
      if (!files.has(name)) files.set(name, { key, sqlite: new DatabaseSync(':memory:') });
      const file = files.get(name);
      if (file.key !== key) throw new Error('file is not a database');
      return connectionTo(file.sqlite);
    },
    async rename(name, newName) {
      files.set(newName, files.get(name));
      files.delete(name);
    },
    remove: async (name) => void files.delete(name),
  };
}
