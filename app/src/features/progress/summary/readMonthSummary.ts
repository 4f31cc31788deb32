import type { Reader } from '../../../db/database';
import { formatDay } from '../../../dates';
import { countInWords } from '../../../ui/inWords';
import type { StoredCompletion } from '../../moments/momentStorage';
import { allMoments } from '../../moments/practices/allMoments';
import { describeMonth } from '../describeMonth';
import { daysOf } from '../../mood/year/month';
import { listCommonTags } from '../progressStorage';
import { type MonthRecords, readMonth } from '../readMonth';
import type { Streak } from '../streaks';
import { describeMoods } from './describeMoods';

/** The screen and the PDF both show exactly this. Notes are private, so none is in it. */
export type MonthSummary = Pick<MonthRecords, 'month' | 'moodDays' | 'weeks'> & {
  overview: string;
  moodWords: string;
  lists: { title: string; items: string[] }[];
};

function withTimes(title: string, times: number): string {
  if (times === 1) return title;
  return `${title} (${times === 2 ? 'twice' : countInWords(times, 'time')})`;
}

function listPractices(completions: StoredCompletion[]): string[] {
  const timesOf = (id: string) => completions.filter(({ body }) => body.momentId === id).length;
  return allMoments
    .map(({ id, title }) => ({ title, times: timesOf(id) }))
    .filter(({ times }) => times > 0)
    .sort((a, b) => b.times - a.times)
    .map(({ title, times }) => withTimes(title, times));
}

function listLongestStreak(streaks: Streak[]): string[] {
  const longest = streaks.at(-1);
  return longest ? [`${longest.name}, reached on ${formatDay(longest.localDate, 'd MMMM')}`] : [];
}

export async function readMonthSummary(db: Reader, month: string): Promise<MonthSummary> {
  const { from, to } = daysOf(month);
  const records = await readMonth(db, month);
  const tags = await listCommonTags(db, from, to);
  const { moodDays, weeks, lessons, completions, streaks } = records;

  const steps = weeks.flatMap(({ body: { step } }) => (step?.isDone ? [step.text] : []));
  const lists = [
    { title: 'Small steps you took', items: steps },
    { title: 'Lessons you finished', items: lessons.map(({ body }) => body.title) },
    { title: 'Moments you practised', items: listPractices(completions) },
    { title: 'Time for yourself', items: listLongestStreak(streaks) },
  ];

  return {
    month,
    moodDays,
    weeks,
    overview: describeMonth(records) ?? 'Nothing is recorded for this month.',
    moodWords: describeMoods(moodDays, tags),
    lists: lists.filter(({ items }) => items.length > 0),
  };
}
