export const compassTables = `
  CREATE TABLE compass_values (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    position INTEGER AS (body ->> 'position') STORED,
    archived INTEGER AS (body ->> 'archived') STORED
  );

  CREATE TABLE compass_snapshots (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    created_at TEXT AS (body ->> 'createdAt') STORED,
    local_date TEXT AS (body ->> 'localDate') STORED
  );
  CREATE INDEX compass_snapshots_by_date ON compass_snapshots (local_date);

  CREATE TABLE moment_completions (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    local_date TEXT AS (body ->> 'localDate') STORED
  );
  CREATE INDEX moment_completions_by_date ON moment_completions (local_date);
`;
