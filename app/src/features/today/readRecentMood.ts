import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import { shiftDay } from '../../dates';
import type { Reader } from '../../db/database';
import { findLatestMoodOn } from '../mood/moodStorage';

/** In the small hours, the mood that matters was logged yesterday. */
export async function readRecentMood(db: Reader, today: string): Promise<MoodEntry | null> {
  const latest =
    (await findLatestMoodOn(db, today)) ?? (await findLatestMoodOn(db, shiftDay(today, -1)));
  return latest?.body ?? null;
}
