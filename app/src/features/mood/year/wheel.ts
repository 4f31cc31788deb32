// A year is drawn clockwise from the top. Each week is a spoke, from Monday out to Sunday.

import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { eachDayOf, eachMonthOf } from './month';

/** Each ring is this much wider than the last, and so are its dots. */
const GROWTH = 1.115;
/** A dot's radius, as a share of its ring's. */
const DOT_SHARE = 0.049;
/** In points, the room left round the edge for the months' names. */
const RIM = 26;
const THUMB_REACH = 24;

type Point = { x: number; y: number };
type Cell = Point & { localDate: string; radius: number };
export type MonthMark = Point & { month: string; degrees: number };

function pointAt(turn: number, distance: number, size: number): Point {
  const angle = turn * 2 * Math.PI;
  return { x: size / 2 + distance * Math.sin(angle), y: size / 2 - distance * Math.cos(angle) };
}

export function layOutYear(year: string, size: number): { cells: Cell[]; marks: MonthMark[] } {
  const months = eachMonthOf(year);
  const days = months.flatMap(eachDayOf);
  const firstWeekday = getISODay(parseISO(`${year}-01-01`)) - 1;
  // A spare spoke at the top parts December from January.
  const spokes = Math.ceil((firstWeekday + days.length) / 7) + 1;
  const turnOf = (index: number) => (Math.floor((firstWeekday + index) / 7) + 1) / spokes;

  const cells = days.map((localDate, index) => {
    const daysToSunday = 6 - ((firstWeekday + index) % 7);
    const distance = (size / 2 - RIM) / GROWTH ** daysToSunday;
    return { localDate, radius: distance * DOT_SHARE, ...pointAt(turnOf(index), distance, size) };
  });
  const marks = months.map((month) => {
    const turn = turnOf(days.indexOf(`${month}-15`));
    return { month, degrees: turn * 360, ...pointAt(turn, size / 2 - RIM / 4, size) };
  });
  return { cells, marks };
}

/** A cell is far smaller than a thumb, so a tap goes to the nearest one that the thumb covers. */
export function findTapped(cells: Cell[], tap: Point): Cell | null {
  const distanceTo = ({ x, y }: Cell) => Math.hypot(x - tap.x, y - tap.y);
  const inReach = cells.filter((cell) => distanceTo(cell) <= THUMB_REACH);
  return inReach.sort((a, b) => distanceTo(a) - distanceTo(b))[0] ?? null;
}

/** One SVG path for many dots, since each shape is a native view of its own. */
export function pathOf(cells: Cell[], scale = 1): string {
  const dots = cells.map(({ x, y, radius }) => {
    const r = radius * scale;
    return `M${x - r} ${y} a${r} ${r} 0 1 0 ${2 * r} 0 a${r} ${r} 0 1 0 ${-2 * r} 0`;
  });
  return dots.join(' ');
}
