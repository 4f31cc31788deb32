export const syncTables = `
  -- One row. A new database is a new device, so a count of saves is never used twice.
  CREATE TABLE device (id TEXT NOT NULL, saves INTEGER NOT NULL);
  INSERT INTO device VALUES (lower(hex(randomblob(8))), 0);

  -- A row for every record. A deleted record keeps its row here and has none in its own table.
  CREATE TABLE sync_records (
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    version TEXT NOT NULL,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'synced', 'failed')),
    problem TEXT,
    PRIMARY KEY (collection, record_id)
  ) WITHOUT ROWID;
  CREATE INDEX unsynced_records ON sync_records (sync_state) WHERE sync_state <> 'synced';

  -- Pulled records that only a newer version of the app can read.
  CREATE TABLE unreadable_records (
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (collection, record_id)
  );

  CREATE TABLE phone_state (name TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
