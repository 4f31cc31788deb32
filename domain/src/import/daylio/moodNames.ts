import { type Level, level } from '../../records/moodEntry.ts';

/** Daylio's own five moods, in English and in Polish. */
const DEFAULT_NAMES: Record<Level, [string, ...string[]]> = {
  5: ['rad', 'wspaniale'],
  4: ['good', 'dobrze'],
  3: ['meh', 'tak sobie'],
  2: ['bad', 'źle'],
  1: ['awful', 'okropnie'],
};

const LEVEL_BY_NAME = new Map(
  [...level.values].flatMap((each) => DEFAULT_NAMES[each].map((name) => [name, each] as const)),
);

/** One of Daylio's own names as Daylio spells it, however it was retyped. */
export function defaultSpellingOf(moodName: string): string {
  return moodName.normalize('NFKC').toLowerCase().replace(/\.$/, '');
}

export function defaultLevelOf(moodName: string): Level | null {
  return LEVEL_BY_NAME.get(defaultSpellingOf(moodName)) ?? null;
}

export function defaultNameOf(mood: Level): string {
  return DEFAULT_NAMES[mood][0];
}
