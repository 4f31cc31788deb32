import { shiftDay } from '../../../dates';
import type { Database, Reader } from '../../../db/database';
import { listRecords } from '../../../db/readRecords';
import { saveRecord } from '../../../db/writeRecords';
import { listMoodsBetween } from '../moodStorage';
import { findInsights, type Insight, LONGEST_WINDOW_DAYS, MIN_ENTRIES } from './insights';

const MAX_CARDS = 3;

type Patterns = { hasEnoughMoods: boolean; insights: Insight[] };

export async function readPatterns(db: Reader, today: string): Promise<Patterns> {
  const from = shiftDay(today, 1 - LONGEST_WINDOW_DAYS);
  const moods = await listMoodsBetween(db, from, today);
  // A dismissal lasts until every mood behind it has left the window.
  const dismissals = await listRecords(db, 'insight_dismissals', 'WHERE local_date >= ?', [from]);
  const dismissedKeys = new Set(dismissals.map(({ body }) => body.insightKey));

  const found = findInsights(
    moods.map(({ body }) => body),
    today,
  );
  const insights = found.filter(({ key }) => !dismissedKeys.has(key)).slice(0, MAX_CARDS);
  return { hasEnoughMoods: moods.length >= MIN_ENTRIES, insights };
}

export async function dismissInsight(
  db: Database,
  id: string,
  insightKey: string,
  today: string,
): Promise<void> {
  await db.transaction((tx) =>
    saveRecord(tx, 'insight_dismissals', id, { insightKey, localDate: today }),
  );
}
