export const DISK_FULL = 'database or disk is full';

/** Fails each statement that matches, as SQLite would. Returns a function that stops this. */
export function breakDatabase(phone, pattern, message = 'disk I/O error') {
  const [{ sqlite }] = phone.databaseFiles.files.values();
  const prepare = sqlite.prepare.bind(sqlite);
  sqlite.prepare = (sql) => {
    if (pattern.test(sql)) throw new Error(message);
    return prepare(sql);
  };
  return () => void (sqlite.prepare = prepare);
}
