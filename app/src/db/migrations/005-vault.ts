export const vaultTables = `
  CREATE TABLE vault_keys (id TEXT PRIMARY KEY, body TEXT NOT NULL);

  -- The type is inside the envelope, so the phone fills that column in once it has opened it.
  CREATE TABLE vault_entries (
    id TEXT PRIMARY KEY,
    type TEXT,
    created_at TEXT AS (body ->> 'createdAt') STORED,
    body TEXT NOT NULL
  );
  CREATE INDEX vault_entries_by_time ON vault_entries (created_at, id);
  CREATE INDEX vault_entries_by_type ON vault_entries (type, created_at, id);
`;
