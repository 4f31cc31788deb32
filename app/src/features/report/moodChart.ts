import type { Level } from '@self-care/domain/records/moodEntry';
import { lightColors as ink } from '../../ui/tokens';
import { LEVELS, MOODS, nearestLevel } from '../mood/moodScale';
import type { DailyMood } from '../mood/moodStorage';
import { type Html, html } from './html';
import { moodLine } from './moodLine';
import { timeAxis } from './timeAxis';

const WIDTH = 660;
const HEIGHT = 168;
const PLOT = { left: 52, width: 584, top: 10, levelHeight: 30 };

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

/** Takes what `listDailyMoods` gives for the same range, which can be a day, a year or longer. */
export function moodChart(days: DailyMood[], from: string, to: string): Html {
  const axis = timeAxis(from, to);
  const { isWeekly, points } = moodLine(days, axis);
  const dotRadius = Math.max(1.8, Math.min(6, 150 / axis.dayCount));

  const path = points.map(({ place, mean, followsGap }) => {
    return `${followsGap ? 'M' : 'L'}${xOf(place)} ${yOf(mean)}`;
  });
  const line = html`<path d="${path}" fill="none" stroke="${ink.primary}" stroke-width="1.75" />`;
  const dots = days.map(({ localDate, mean }) => {
    const { fill } = MOODS[nearestLevel(mean)];
    const x = xOf(axis.placeOf(localDate));
    return html`<circle cx="${x}" cy="${yOf(mean)}" r="${dotRadius}" fill="${fill}" />`;
  });
  const dates = axis.ticks.map(({ localDate, label }) => {
    return html`<text x="${xOf(axis.placeOf(localDate))}" y="${HEIGHT - 10}">${label}</text>`;
  });

  return html`<div class="chart together">
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" stroke-linejoin="round">
      ${LEVELS.map(gridLine)}
      <g stroke="${ink.outline}" stroke-width="0.5">${isWeekly ? [dots, line] : [line, dots]}</g>
      <g text-anchor="middle">${dates}</g>
    </svg>
    <p class="quiet">
      Each dot is one day. ${isWeekly && 'The line follows each week as a whole.'}
    </p>
  </div>`;
}
