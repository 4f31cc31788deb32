export const journeyTables = `
  -- The body is last, so that SQLite reaches the other columns without reading through it.
  CREATE TABLE journey_plans (
    id TEXT PRIMARY KEY,
    earlier_count INTEGER AS (json_array_length(body, '$.earlierSteps')) STORED,
    steps TEXT AS (body -> 'steps') STORED,
    body TEXT NOT NULL
  );

  CREATE TABLE lesson_progress (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    lesson_id TEXT AS (body ->> 'lessonId') STORED,
    completed_on TEXT AS (body ->> '$.completed.localDate') STORED
  );
  CREATE INDEX lesson_progress_by_lesson ON lesson_progress (lesson_id, completed_on);
  CREATE INDEX lesson_progress_by_date ON lesson_progress (completed_on);

  -- The tables from here on are this phone's own, and do not sync.
  CREATE TABLE catalogue_modules (
    id TEXT PRIMARY KEY,
    revision TEXT NOT NULL,
    framework TEXT NOT NULL,
    level INTEGER NOT NULL,
    title TEXT NOT NULL,
    title_words TEXT NOT NULL,
    subject_words TEXT NOT NULL,
    concerns TEXT NOT NULL,
    topics TEXT NOT NULL,
    summary TEXT NOT NULL
  );
  CREATE INDEX catalogue_modules_in_order ON catalogue_modules (level, title_words, id);

  CREATE TABLE catalogue_lessons (
    id TEXT PRIMARY KEY,
    module_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    title_words TEXT NOT NULL,
    minutes INTEGER NOT NULL
  );
  CREATE INDEX catalogue_lessons_in_order ON catalogue_lessons (module_id, position);

  -- The revision is the catalogue's when the copy was fetched. It is whole with its recordings.
  CREATE TABLE kept_modules (
    id TEXT PRIMARY KEY,
    revision TEXT NOT NULL,
    is_whole INTEGER NOT NULL,
    body TEXT NOT NULL
  );

  CREATE TABLE reading_places (lesson_id TEXT PRIMARY KEY, share REAL NOT NULL);
`;
