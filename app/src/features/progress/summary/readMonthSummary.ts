import type { Reader } from '../../../db/database';
import { formatDay } from '../../../dates';
import { countInWords, listInWords } from '../../../ui/inWords';
import type { StoredCompletion } from '../../moments/momentStorage';
import { allMoments } from '../../moments/practices/allMoments';
import { directionOf } from '../../mood/insights/moodGap';
import type { DailyMood } from '../../mood/moodStorage';
import { describeChart } from '../../mood/timeline/describeChart';
import { describeMonth } from '../describeMonth';
import { daysOf } from '../month';
import { listCommonTags } from '../progressStorage';
import { type MonthRecords, readMonth } from '../readMonth';

const FEWEST_DAYS_IN_A_HALF = 5;
/** In hundredths of a mood step. */
const CLEAR_GAP = 80;

/** The screen and the PDF both show exactly this. Notes are private, so none is in it. */
export type MonthSummary = Pick<MonthRecords, 'month' | 'moodDays' | 'weeks'> & {
  overview: string;
  moodWords: string;
  lists: { title: string; items: string[] }[];
};

function compareHalves(days: DailyMood[]): string | null {
  const moods = days.map(({ localDate, mean }) => ({
    day: Number(localDate.slice(8)),
    mood: mean,
  }));
  const first = moods.filter(({ day }) => day <= 15);
  const second = moods.filter(({ day }) => day > 15);
  if (Math.min(first.length, second.length) < FEWEST_DAYS_IN_A_HALF) return null;

  const direction = directionOf(CLEAR_GAP, second, first);
  return direction && `The second half of the month looked ${direction} than the first.`;
}

function describeTags(tags: string[]): string | null {
  if (tags.length === 0) return null;
  return `What you tagged most often was ${listInWords(tags.map((tag) => `“${tag}”`))}.`;
}

function listPractices(completions: StoredCompletion[]): string[] {
  const practised = allMoments
    .map(({ id, title }) => ({
      title,
      times: completions.filter(({ body }) => body.momentId === id).length,
    }))
    .filter(({ times }) => times > 0)
    .sort((a, b) => b.times - a.times);
  return practised.map(({ title, times }) =>
    times === 1 ? title : `${title} (${countInWords(times, 'time')})`,
  );
}

export async function readMonthSummary(db: Reader, month: string): Promise<MonthSummary> {
  const { from, to } = daysOf(month);
  const records = await readMonth(db, month);
  const tags = await listCommonTags(db, from, to);
  const { moodDays, weeks, lessons, completions, streaks } = records;

  const moodSentences = [describeChart(moodDays), compareHalves(moodDays), describeTags(tags)];
  const steps = weeks.flatMap(({ body: { step } }) => (step?.isDone ? [step.text] : []));
  const milestones = streaks.map(
    ({ name, localDate }) => `${name}, on ${formatDay(localDate, 'd MMMM')}`,
  );
  const lists = [
    { title: 'Small steps you took', items: steps },
    { title: 'Lessons you finished', items: lessons.map(({ body }) => body.title) },
    { title: 'Moments you practised', items: listPractices(completions) },
    { title: 'Time for yourself', items: milestones },
  ];

  return {
    month,
    moodDays,
    weeks,
    overview: describeMonth(records) ?? 'Nothing is recorded for this month.',
    moodWords: moodSentences.filter((sentence) => sentence !== null).join(' '),
    lists: lists.filter(({ items }) => items.length > 0),
  };
}
