import { type Level, level } from '../../records/moodEntry.ts';

/** Daylio's own five moods, in English and in Polish. */
const DEFAULT_NAMES: Record<Level, [string, ...string[]]> = {
  5: ['rad', 'wspaniale'],
  4: ['good', 'dobrze'],
  3: ['meh', 'tak sobie'],
  2: ['bad', 'źle'],
  1: ['awful', 'okropnie'],
};

const LEVELS = [...level.values];

export function defaultLevelOf(moodName: string): Level | null {
  const name = moodName.normalize('NFKC').toLowerCase().replace(/\.$/, '');
  return LEVELS.find((each) => DEFAULT_NAMES[each].includes(name)) ?? null;
}

export function defaultNameOf(mood: Level): string {
  return DEFAULT_NAMES[mood][0];
}
