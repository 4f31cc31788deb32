import { countInWords, listInWords } from '../../ui/inWords';
import type { MonthRecords } from './readMonth';

/** One sentence on what was done, with no word of what was not. Null for an empty month. */
export function describeMonth({
  moodDays,
  lessons,
  completions,
  weeks,
}: MonthRecords): string | null {
  const activities = [
    { verb: 'noted your mood on', count: moodDays.length, noun: 'day' },
    { verb: 'finished', count: lessons.length, noun: 'lesson' },
    { verb: 'practised', count: completions.length, noun: 'Moment' },
    { verb: 'made', count: weeks.length, noun: 'Compass check-in' },
  ];
  const done = activities
    .filter(({ count }) => count > 0)
    .map(({ verb, count, noun }) => `${verb} ${countInWords(count, noun)}`);
  return done.length > 0 ? `You ${listInWords(done)}.` : null;
}
