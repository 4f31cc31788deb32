/** A collection's table holds each body once, as JSON. SQLite derives the columns we query. */
export const dailyTables = `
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
`;
