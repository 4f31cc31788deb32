// Each value has a spoke of its own, with its name at the rim and its dot somewhere along it.
// So no two dots or names can meet, wherever the dots are put. Points are measured from the centre.

export type Point = { x: number; y: number };

/** The centre is two bands deep, to hold seven dots, and each of the other four rings is one. */
const BANDS = 6;
/** Between the outer ring and the names. The bezel's marks are drawn in it. */
export const RIM_GAP = 9;
const SMALLEST_DOT = 20;
const SCREEN_MARGIN = 2;

type Lettering = {
  variant: 'heading' | 'label';
  fontSize: number;
  lineHeight: number;
  lines: number;
};

const SHORT_NAMES: Lettering = { variant: 'heading', fontSize: 15, lineHeight: 20, lines: 1 };
const LONGER_NAMES: Lettering = { variant: 'label', fontSize: 13, lineHeight: 15, lines: 2 };
const LONGEST_NAMES: Lettering = { variant: 'label', fontSize: 11, lineHeight: 13, lines: 3 };
/** A generous average, as a share of the font size. */
const LETTER_WIDTH = 0.62;

export type Dial = {
  radius: number;
  dotSize: number;
  /** `distance` is from the centre to the middle of a name's box, which lies along the rim. */
  name: Lettering & { width: number; height: number; distance: number };
};

function letteringFor(longestName: number, width: number): Lettering {
  if (longestName * SHORT_NAMES.fontSize * LETTER_WIDTH <= width) return SHORT_NAMES;
  return longestName <= 18 ? LONGER_NAMES : LONGEST_NAMES;
}

/** The largest dial that fits a square of this size, names included. */
export function layOutDial(size: number, longestName: number): Dial {
  const reach = size / 2 - SCREEN_MARGIN;
  // The widest that seven names can be without their corners meeting.
  const width = reach * 0.66;
  const lettering = letteringFor(longestName, width);
  const height = lettering.lines * lettering.lineHeight;
  const innerEdge = Math.sqrt(reach ** 2 - (width / 2) ** 2) - height;
  const radius = innerEdge - RIM_GAP;

  return {
    radius,
    dotSize: Math.max(radius / BANDS, SMALLEST_DOT),
    name: { ...lettering, width, height, distance: innerEdge + height / 2 },
  };
}

/** In degrees, clockwise from the top. No name stands on end, as it would at a quarter turn. */
export function spokeAngle(index: number, count: number): number {
  const offset = count % 4 === 0 ? 0.5 : 0;
  return ((index + offset) * 360) / count;
}

export function pointAt(angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: distance * Math.sin(radians), y: -distance * Math.cos(radians) };
}

export function outerEdgeOf(ring: number, radius: number): number {
  return ((ring + 1) * radius) / BANDS;
}

/** How far out a dot sits. While it is being dragged, its ring is a fraction. */
export function dotDistance(ring: number, radius: number): number {
  return outerEdgeOf(ring - 0.5, radius);
}

/** How many rings a drag covers, outwards along a spoke. Sideways movement counts for nothing. */
export function ringsDragged(drag: Point, angle: number, radius: number): number {
  const outwards = pointAt(angle, 1);
  return ((drag.x * outwards.x + drag.y * outwards.y) * BANDS) / radius;
}

/** How far apart neighbouring spokes are, at a ring. */
export function spokeSpacing(ring: number, count: number, radius: number): number {
  return 2 * dotDistance(ring, radius) * Math.sin(Math.PI / count);
}
