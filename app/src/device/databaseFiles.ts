import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '../db/database';

export type DatabaseFiles = {
  exists(name: string): Promise<boolean>;
  open(name: string, hexKey: string): Promise<Connection>;
  rename(name: string, newName: string): Promise<void>;
  remove(name: string): Promise<void>;
};

/** The database comes last, so that a kill half-way never leaves a log without its database. */
const SUFFIXES = ['-wal', '-shm', ''];

function fileOf(name: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, name);
}

export async function connect(name: string): Promise<Connection> {
  const sqlite = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    all: (sql, params = []) => sqlite.getAllAsync(sql, params),
    async run(sql, params = []) {
      await sqlite.runAsync(sql, params);
    },
    exec: (script) => sqlite.execAsync(script),
    close: () => sqlite.closeAsync(),
  };
}

async function unlock(connection: Connection, hexKey: string): Promise<void> {
  await connection.exec(`PRAGMA key = "x'${hexKey}'"`);
  // Plain SQLite ignores the key without a word, and would store everything readable.
  const cipher = await connection.all('PRAGMA cipher_version');
  if (cipher.length === 0) throw new Error('This build of the app lacks SQLCipher.');
  await connection.exec('PRAGMA journal_mode = WAL');
}

export const databaseFiles: DatabaseFiles = {
  exists: async (name) => fileOf(name).exists,
  async open(name, hexKey) {
    const connection = await connect(name);
    try {
      await unlock(connection, hexKey);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  },
  async rename(name, newName) {
    for (const suffix of SUFFIXES) {
      const file = fileOf(name + suffix);
      if (file.exists) file.rename(newName + suffix);
    }
  },
  async remove(name) {
    for (const suffix of SUFFIXES) {
      const file = fileOf(name + suffix);
      if (file.exists) file.delete();
    }
  },
};
