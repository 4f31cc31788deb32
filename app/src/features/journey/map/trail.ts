import type { ShownStep } from '../readJourney';

export type Side = 'left' | 'right';

/** A step with what the trail needs to join it to its neighbours on the screen. */
export type Stop = { step: ShownStep; side: Side; above: ShownStep | undefined; isWalked: boolean };

export const LANE_WIDTH = 48;
export const TRAIL_WIDTH = 22;

/** The trail crosses the page wherever the module changes. */
export function layOutTrail(steps: ShownStep[]): Stop[] {
  const stops: Stop[] = [];
  let side: Side = 'left';
  let isWalked = true;

  for (const step of steps) {
    const above = stops.at(-1)?.step;
    if (above && above.moduleId !== step.moduleId) side = side === 'left' ? 'right' : 'left';
    isWalked &&= step.status === 'done';
    stops.push({ step, side, above, isWalked });
  }
  return stops;
}
