import { formatDay } from '../../../dates';
import { LEVELS, MOODS, nearestLevel } from '../moodScale';
import type { DailyMood } from '../moodStorage';

function nameOf({ localDate }: DailyMood): string {
  return formatDay(localDate, 'd MMMM');
}

/** The chart in words, for anyone who cannot or would rather not read it. */
export function describeChart(days: DailyMood[]): string {
  const byMood = [...days].sort((a, b) => a.mean - b.mean);
  const hardest = byMood.at(0);
  const lightest = byMood.at(-1);
  if (!hardest || !lightest) return 'No moods were logged in these days.';

  const from = MOODS[nearestLevel(hardest.mean)].name.toLowerCase();
  const to = MOODS[nearestLevel(lightest.mean)].name.toLowerCase();
  if (days.length === 1) return `${nameOf(hardest)} felt ${from} on the whole.`;
  if (from === to) return `Each day you logged felt ${from} on the whole.`;

  const range = `Days ran from ${from} (${nameOf(hardest)}) to ${to} (${nameOf(lightest)}).`;
  const usual = LEVELS.find(
    (level) => days.filter(({ mean }) => nearestLevel(mean) === level).length > days.length / 2,
  );
  return usual ? `${range} Most felt ${MOODS[usual].name.toLowerCase()}.` : range;
}
