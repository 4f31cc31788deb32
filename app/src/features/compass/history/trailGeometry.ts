// A trail is drawn on the rings unrolled into lanes, the centre on top. Time runs left to right.

import { RINGS } from '../rings';
import type { Trail } from './movement';

const INSET = 8;
/** With more stops than this, a dot on each would hide the line. */
const MOST_DOTS = 16;

export const TRAIL_KEY = 'The tinted band is the centre of the Compass: living it fully.';

type Centre = { cx: number; cy: number };
type TrailDrawing = {
  height: number;
  /** SVG paths. */
  lanes: string;
  line: string;
  earlierDots: Centre[];
  lastDot?: Centre;
};

export function drawTrail({ stops }: Trail, width: number, laneHeight: number): TrailDrawing {
  const middleOf = (ring: number) => (ring - 0.5) * laneHeight;
  const dots = stops.map(({ place, ring }) => ({
    cx: Math.round(INSET + place * (width - 2 * INSET)),
    cy: middleOf(ring),
  }));
  const lanes = RINGS.slice(1).map((ring) => `M0 ${middleOf(ring)} H${width}`);

  return {
    height: RINGS.length * laneHeight,
    lanes: lanes.join(' '),
    line: `M${dots.map(({ cx, cy }) => `${cx} ${cy}`).join(' L')}`,
    earlierDots: dots.length > MOST_DOTS ? [] : dots.slice(0, -1),
    lastDot: dots.at(-1),
  };
}
