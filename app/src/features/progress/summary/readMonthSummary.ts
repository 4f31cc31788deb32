import type { Reader } from '../../../db/database';
import { formatDay } from '../../../dates';
import { countInWords } from '../../../ui/inWords';
import { findMoment } from '../../moments/practices/allMoments';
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
  lists: { kind: 'step' | 'lesson' | 'moment' | 'streak'; title: string; items: string[] }[];
};

function withTimes(title: string, times: number): string {
  if (times === 1) return title;
  return `${title} (${times === 2 ? 'twice' : countInWords(times, 'time')})`;
}

/** Each title once, the most frequent first. */
function tally(titles: string[]): string[] {
  return [...new Set(titles)]
    .map((title) => ({ title, times: titles.filter((each) => each === title).length }))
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
  const practices = completions.flatMap(({ body }) => findMoment(body.momentId)?.title ?? []);
  const lists: MonthSummary['lists'] = [
    { kind: 'step', title: 'Small steps you took', items: tally(steps) },
    { kind: 'lesson', title: 'Lessons you finished', items: lessons.map(({ body }) => body.title) },
    { kind: 'moment', title: 'Moments you practised', items: tally(practices) },
    { kind: 'streak', title: 'Time for yourself', items: listLongestStreak(streaks) },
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
