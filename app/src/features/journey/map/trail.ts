import type { ShownStep } from '../readJourney';

type Side = 'left' | 'right';

/** A step with what the trail needs to join it to its neighbours on the screen. */
export type Stop = {
  step: ShownStep;
  side: Side;
  above: ShownStep | undefined;
  isReached: boolean;
  isWalked: boolean;
};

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
    const isReached = isWalked;
    isWalked &&= step.status === 'done';
    stops.push({ step, side, above, isReached, isWalked });
  }
  return stops;
}

/** The map opens where the member is, so the next step is in view however far they have come. */
export function fromNextStep(trail: Stop[], stepsBehind: number): Stop[] {
  const next = trail.findIndex(({ isWalked }) => !isWalked);
  const start = next === -1 ? trail.length - 1 : Math.max(0, next - stepsBehind);
  const [first, ...rest] = trail.slice(start);
  return first ? [{ ...first, above: undefined }, ...rest] : [];
}
