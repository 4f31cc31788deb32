import type { Level } from '../../records/moodEntry.ts';
import type { DaylioMood } from '../daylio/moodIds.ts';
import { defaultLevelOf } from '../daylio/moodNames.ts';
import type { Question } from '../imported.ts';
import { collectInTurns } from '../inTurns.ts';
import { createSpeller, tally } from './tally.ts';

/** Gives each name one spelling and one level. Defaults are asked too, as Daylio lets them move. */
export async function placeMoods(
  unplaced: DaylioMood[],
  answers: Record<string, Level>,
): Promise<{ moods: DaylioMood[]; questions: Question[] }> {
  const spellMood = createSpeller(unplaced.map((mood) => mood.moodName));
  const spellTag = createSpeller(unplaced.flatMap((mood) => mood.tags));
  const answered = new Map(Object.entries(answers));
  const levelOf = (name: string): Level | null => answered.get(name) ?? defaultLevelOf(name);

  const moods = await collectInTurns(unplaced, (mood) => {
    const isDefault = defaultLevelOf(mood.moodName) !== null;
    const moodName = isDefault ? mood.moodName.toLowerCase() : spellMood(mood.moodName);
    const tags = [...new Set(mood.tags.map(spellTag))];
    return { ...mood, mood: levelOf(moodName), moodName, tags };
  });

  const counts = tally(moods.map((mood) => mood.moodName));
  const questions = [...counts].map(([moodName, count]): Question => {
    return { kind: 'moodLevel', moodName, count, answer: levelOf(moodName) };
  });
  return { moods, questions };
}
