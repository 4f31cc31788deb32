import { countInWords } from '../../../ui/inWords';
import { FIRM_SAMPLE, GAP } from '../insights/insights';
import { isAboveBy } from '../insights/moodGap';
import { LEVELS, MOODS, nearestLevel } from '../moodScale';
import type { DailyMood } from '../moodStorage';
import { monthOf, nameMonth, yearOf } from './month';

type MonthOfMoods = { month: string; moods: { mood: number }[]; mean: number };

/** How many days felt each way on the whole, from heavy to bright. A mood with none is left out. */
export function tallyDays(days: DailyMood[]): { name: string; count: number }[] {
  const tallies = LEVELS.map((level) => ({
    name: MOODS[level].name.toLowerCase(),
    count: days.filter(({ mean }) => nearestLevel(mean) === level).length,
  }));
  return tallies.filter(({ count }) => count > 0);
}

function groupByMonth(days: DailyMood[]): MonthOfMoods[] {
  const months = new Set(days.map(({ localDate }) => monthOf(localDate)));
  return [...months].map((month) => {
    const means = days.filter((day) => monthOf(day.localDate) === month).map(({ mean }) => mean);
    const sum = means.reduce((total, mean) => total + mean, 0);
    return { month, moods: means.map((mood) => ({ mood })), mean: sum / means.length };
  });
}

/** Names the hardest month and the lightest, where both have enough days and clearly differ. */
export function compareMonths(days: DailyMood[]): string | null {
  const months = groupByMonth(days).filter(({ moods }) => moods.length >= FIRM_SAMPLE);
  months.sort((a, b) => a.mean - b.mean);
  const hardest = months.at(0);
  const lightest = months.at(-1);
  if (!hardest || !lightest || !isAboveBy(GAP.trend, lightest.moods, hardest.moods)) return null;

  const isOneYear = days.every(({ localDate }) => yearOf(localDate) === yearOf(hardest.month));
  const nameOf = ({ month }: MonthOfMoods) => nameMonth(month, isOneYear ? 'MMMM' : 'MMMM yyyy');
  return `${nameOf(hardest)} was a harder month, and ${nameOf(lightest)} a lighter one.`;
}

/** The picture of a year or a month, in words. */
export function describeDays(days: DailyMood[]): string {
  const tallies = tallyDays(days);
  const most = Math.max(...tallies.map(({ count }) => count));
  const commonest = tallies.filter(({ count }) => count === most);
  const usual = commonest.map(({ name }) => name).join(' or ');
  const felt = tallies.length === 1 ? `felt ${usual}` : `most often felt ${usual}`;

  const overview = `You noted your mood on ${countInWords(days.length, 'day')}, and ${felt}.`;
  const months = compareMonths(days);
  return months ? `${overview} ${months}` : overview;
}
