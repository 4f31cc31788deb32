import type { ImportedMood } from '../imported.ts';
import { collectInTurns } from '../inTurns.ts';
import { createIdMaker } from '../stableIds.ts';
import { defaultLevelOf } from './moodNames.ts';

export type DaylioMood = Omit<ImportedMood, 'id'>;

/**
 * A mood is known by its minute, its name and its words, which a CSV and a backup share.
 * Activities stay out, since renaming one in Daylio rewrites years of rows. So does the level,
 * which the member may answer differently next time.
 */
export async function withIds(moods: DaylioMood[]): Promise<ImportedMood[]> {
  const idFor = createIdMaker('daylio');

  // Daylio lists the newest first. Counting from the end, a new twin takes no older one's number.
  const oldestFirst = await collectInTurns([...moods].reverse(), (mood) => {
    const name = defaultLevelOf(mood.moodName) ?? withoutCaseOrSpacing(mood.moodName);
    const words = withoutCaseOrSpacing(mood.title + mood.note);
    return { id: idFor(mood.date, mood.time, name, words), ...mood };
  });
  return oldestFirst.reverse();
}

function withoutCaseOrSpacing(text: string): string {
  return text.toUpperCase().replace(/\s+/g, '');
}
