const NAME_FILES = `
  INSERT INTO media_names SELECT DISTINCT new.id, value FROM json_each(new.body, '$.mediaPaths');
`;

export const vaultTables = `
  CREATE TABLE vault_keys (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    key_id TEXT AS (body ->> 'keyId') STORED
  );

  -- The type and the lesson are inside the envelope, so the phone labels a row once it has opened it.
  CREATE TABLE vault_entries (
    id TEXT PRIMARY KEY,
    type TEXT,
    lesson_mark TEXT,
    created_at TEXT AS (body ->> 'createdAt') STORED,
    -- An envelope begins "v1.<key id>."
    key_id TEXT AS (substr(body ->> 'envelope', 4, 32)) STORED,
    body TEXT NOT NULL
  );
  CREATE INDEX vault_entries_by_time ON vault_entries (created_at, id);
  CREATE INDEX vault_entries_by_type ON vault_entries (type, created_at, id);
  CREATE INDEX vault_entries_by_lesson ON vault_entries (lesson_mark);
  CREATE INDEX vault_entries_by_key ON vault_entries (key_id);

  -- Every file that this phone may hold. An unsent one is waiting to go to the server.
  CREATE TABLE media_files (path TEXT PRIMARY KEY, is_unsent INTEGER NOT NULL) WITHOUT ROWID;
  CREATE INDEX unsent_media_files ON media_files (path) WHERE is_unsent;

  -- Which entries name which files. The triggers keep it, since sync writes entries too.
  CREATE TABLE media_names (
    entry_id TEXT NOT NULL,
    path TEXT NOT NULL,
    PRIMARY KEY (entry_id, path)
  ) WITHOUT ROWID;
  CREATE INDEX media_names_by_path ON media_names (path);

  CREATE TRIGGER vault_entry_added AFTER INSERT ON vault_entries BEGIN
    ${NAME_FILES}
  END;

  CREATE TRIGGER vault_entry_changed AFTER UPDATE OF body ON vault_entries
  WHEN new.body <> old.body BEGIN
    UPDATE vault_entries SET type = NULL, lesson_mark = NULL WHERE id = new.id;
    DELETE FROM media_names WHERE entry_id = new.id;
    ${NAME_FILES}
  END;

  CREATE TRIGGER vault_entry_deleted AFTER DELETE ON vault_entries BEGIN
    DELETE FROM media_names WHERE entry_id = old.id;
  END;

  CREATE TRIGGER media_file_named AFTER INSERT ON media_names BEGIN
    INSERT INTO media_files VALUES (new.path, false) ON CONFLICT DO NOTHING;
  END;
`;
