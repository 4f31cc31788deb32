import type { Level } from '@self-care/domain/records/moodEntry';
import { lightColors as ink } from '../../ui/tokens';
import { LEVELS, MOODS, nearestLevel } from '../mood/moodScale';
import type { DailyMood } from '../mood/moodStorage';
import { moodLine } from '../mood/timeline/moodLine';
import { type Html, html } from './html';
import { type TimeAxis, timeAxis } from './timeAxis';

const WIDTH = 660;
const HEIGHT = 148;
const PLOT = { left: 60, width: 576, top: 10, levelHeight: 26 };

/** The hardest and lightest moods of a day that had more than one. */
export type Spread = { localDate: string; lowest: number; highest: number };

function xOf(place: number): string {
  return (PLOT.left + place * PLOT.width).toFixed(1);
}

function yOf(mood: number): string {
  return (PLOT.top + (LEVELS.length - mood) * PLOT.levelHeight).toFixed(1);
}

function gridLine(level: Level): Html {
  const y = yOf(level);
  return html`<text y="${y}" dy="4">${MOODS[level].name}</text>
    <path d="M${PLOT.left} ${y} H${WIDTH}" stroke="${ink.hairline}" />`;
}

function spreadBar({ localDate, lowest, highest }: Spread, axis: TimeAxis): Html {
  return html`<path d="M${xOf(axis.placeOf(localDate))} ${yOf(lowest)} V${yOf(highest)}" />`;
}

/** Takes what `listDailyMoods` gives for the same range, which can be a day, a year or longer. */
export function moodChart(
  days: DailyMood[],
  from: string,
  to: string,
  spreads: Spread[] = [],
): Html {
  const axis = timeAxis(from, to);
  const { isWeekly, stretches } = moodLine(days, from, axis.dayCount);
  const dotRadius = Math.max(1.8, Math.min(6, 150 / axis.dayCount));

  const path = stretches.map((stretch) => {
    const points = stretch.map(({ day, mean }) => `${xOf(axis.placeAt(day))} ${yOf(mean)}`);
    return `M${points.join('L')}`;
  });
  const line = html`<path d="${path}" fill="none" stroke="${ink.primary}" stroke-width="1.75" />`;
  const dots = days.map(({ localDate, mean }) => {
    const { fill } = MOODS[nearestLevel(mean)];
    const x = xOf(axis.placeOf(localDate));
    return html`<circle cx="${x}" cy="${yOf(mean)}" r="${dotRadius}" fill="${fill}" />`;
  });
  const bars = isWeekly ? [] : spreads.map((spread) => spreadBar(spread, axis));
  const dates = axis.ticks.map(({ localDate, label }) => {
    return html`<text x="${xOf(axis.placeOf(localDate))}" y="${HEIGHT - 8}">${label}</text>`;
  });

  return html`<div class="chart together">
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" stroke-linejoin="round">
      ${LEVELS.map(gridLine)}
      <g class="bars" stroke-width="${dotRadius * 1.5}">${bars}</g>
      <g stroke="${ink.outline}" stroke-width="0.5">${isWeekly ? [dots, line] : [line, dots]}</g>
      <g class="dates" text-anchor="middle">${dates}</g>
    </svg>
    <p class="quiet">
      Each dot is one day, on the whole. ${isWeekly && 'The line follows the weeks.'}
      ${bars.length > 0 && 'A bar runs from that day’s hardest mood to its lightest.'}
    </p>
  </div>`;
}
