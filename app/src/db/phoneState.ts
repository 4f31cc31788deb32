import type { Reader, Transaction } from './database';

type PhoneState<Value> = {
  read(db: Reader): Promise<Value | null>;
  write(tx: Transaction, value: Value | null): Promise<void>;
};

/** Names one small value that is kept in the member's database and never synced. */
export function phoneState<Value>(name: string): PhoneState<Value> {
  return {
    async read(db) {
      const [row] = await db.all<{ value: string }>(
        'SELECT value FROM phone_state WHERE name = ?',
        [name],
      );
      return row ? (JSON.parse(row.value) as Value | null) : null;
    },
    write: (tx, value) =>
      tx.run('REPLACE INTO phone_state VALUES (?, ?)', [name, JSON.stringify(value)]),
  };
}
