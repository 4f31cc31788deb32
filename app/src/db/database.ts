export type SqlValue = string | number | null;

/** What a SQLite driver provides. */
export type Connection = {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  exec(script: string): Promise<void>;
  close(): Promise<void>;
};

export type Reader = Pick<Connection, 'all'>;
export type Transaction = Omit<Connection, 'close'>;

/** A member's commit wakes sync. One made in the background, such as sync's own, does not. */
type Author = 'member' | 'background';

export type Database = Reader & {
  /** Use only `tx` inside `work`: a call on the database would wait for this one for ever. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>, author?: Author): Promise<Result>;
  /** For a long run of saves. No listener hears of it, so end the run with a `transaction`. */
  quietTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  onCommit(listener: (author: Author) => void): () => void;
  close(): Promise<void>;
};

/** Runs all work in order, so that no stray query lands inside someone else's transaction. */
export function createDatabase(connection: Connection): Database {
  const listeners = new Set<(author: Author) => void>();
  let lastInLine: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = lastInLine.then(work, work);
    lastInLine = result;
    return result;
  }

  async function commit<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    await connection.run('BEGIN IMMEDIATE');
    try {
      const result = await work(connection);
      await connection.run('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and its complaint would hide the cause.
      await connection.run('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    all: (sql, params) => inTurn(() => connection.all(sql, params)),
    async transaction(work, author = 'member') {
      const result = await inTurn(() => commit(work));
      for (const listener of listeners) listener(author);
      return result;
    },
    quietTransaction: (work) => inTurn(() => commit(work)),
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => inTurn(() => connection.close()),
  };
}
