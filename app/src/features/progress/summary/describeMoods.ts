import { listInWords } from '../../../ui/inWords';
import { FIRM_SAMPLE, GAP } from '../../mood/insights/insights';
import { directionOf } from '../../mood/insights/moodGap';
import type { DailyMood } from '../../mood/moodStorage';
import { describeChart } from '../../mood/timeline/describeChart';

function compareHalves(days: DailyMood[]): string | null {
  const moods = days.map(({ localDate, mean }) => ({
    day: Number(localDate.slice(8)),
    mood: mean,
  }));
  const first = moods.filter(({ day }) => day <= 15);
  const second = moods.filter(({ day }) => day > 15);
  if (Math.min(first.length, second.length) < FIRM_SAMPLE) return null;

  const direction = directionOf(GAP.trend, second, first);
  return direction && `The second half of the month looked ${direction} than the first.`;
}

function describeTags(tags: string[]): string | null {
  if (tags.length === 0) return null;
  return `What you tagged most often was ${listInWords(tags.map((tag) => `“${tag}”`))}.`;
}

export function describeMoods(days: DailyMood[], commonTags: string[]): string {
  const sentences = [describeChart(days), compareHalves(days), describeTags(commonTags)];
  return sentences.filter((sentence) => sentence !== null).join(' ');
}
