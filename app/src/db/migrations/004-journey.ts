export const journeyTables = `
  CREATE TABLE journey_plans (id TEXT PRIMARY KEY, body TEXT NOT NULL);

  CREATE TABLE lesson_progress (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    lesson_id TEXT AS (body ->> 'lessonId') STORED,
    completed_on TEXT AS (body ->> '$.completed.localDate') STORED
  );
  CREATE INDEX lesson_progress_by_lesson ON lesson_progress (lesson_id);
  CREATE INDEX lesson_progress_by_date ON lesson_progress (completed_on);
`;
