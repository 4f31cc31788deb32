/** A collection's table holds each body once, as JSON. SQLite derives the columns we query. */
export const collectionTables = `
  CREATE TABLE settings (id TEXT PRIMARY KEY, body TEXT NOT NULL);

  CREATE TABLE mood_entries (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    local_date TEXT AS (body ->> 'localDate') STORED,
    local_time TEXT AS (coalesce(body ->> 'localTime', '')) STORED,
    logged_at TEXT AS (body ->> 'loggedAt') STORED,
    mood INTEGER AS (body ->> 'mood') STORED
  );
  CREATE INDEX mood_entries_by_time ON mood_entries (local_date, local_time, logged_at, id);

  CREATE TABLE insight_dismissals (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    local_date TEXT AS (body ->> 'localDate') STORED
  );
  CREATE INDEX insight_dismissals_by_date ON insight_dismissals (local_date);

  CREATE TABLE conversations (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    started_at TEXT AS (body ->> 'startedAt') STORED
  );
  CREATE INDEX conversations_by_time ON conversations (started_at, id);

  CREATE TABLE messages (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    conversation_id TEXT AS (body ->> 'conversationId') STORED,
    position INTEGER AS (body ->> 'position') STORED
  );
  CREATE INDEX messages_in_order ON messages (conversation_id, position, id);

  CREATE TABLE memory_items (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    updated_at TEXT AS (body ->> 'updatedAt') STORED
  );

  CREATE TABLE crisis_checks (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    finished_at TEXT AS (body ->> 'finishedAt') STORED,
    conversation_id TEXT AS (body ->> 'conversationId') STORED,
    tier INTEGER AS (body ->> 'tier') STORED
  );
  CREATE INDEX crisis_checks_by_time ON crisis_checks (finished_at);
  CREATE INDEX crisis_checks_by_conversation ON crisis_checks (conversation_id, finished_at);

  CREATE TABLE safety_contacts (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    name TEXT AS (body ->> 'name') STORED
  );

  CREATE TABLE safety_plan_items (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    created_at TEXT AS (body ->> 'createdAt') STORED
  );

  CREATE TABLE compass_values (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    position INTEGER AS (body ->> 'position') STORED,
    archived INTEGER AS (body ->> 'archived') STORED
  );

  CREATE TABLE compass_snapshots (id TEXT PRIMARY KEY, body TEXT NOT NULL);

  CREATE TABLE journey_plans (id TEXT PRIMARY KEY, body TEXT NOT NULL);

  CREATE TABLE lesson_progress (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    lesson_id TEXT AS (body ->> 'lessonId') STORED,
    completed_on TEXT AS (body ->> '$.completed.localDate') STORED
  );
  CREATE INDEX lesson_progress_by_lesson ON lesson_progress (lesson_id);
  CREATE INDEX lesson_progress_by_date ON lesson_progress (completed_on);

  CREATE TABLE moment_completions (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    local_date TEXT AS (body ->> 'localDate') STORED
  );
  CREATE INDEX moment_completions_by_date ON moment_completions (local_date);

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
