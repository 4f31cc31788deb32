import type { Moment } from '../moment';
import { defusion } from './defusion';
import { grounding } from './grounding';
import { selfCompassion } from './selfCompassion';

export const allMoments: Moment[] = [
  ...Object.values(grounding),
  ...Object.values(defusion),
  ...Object.values(selfCompassion),
];

/** A newer app on another phone can log a Moment that this one lacks. */
export function findMoment(id: string): Moment | undefined {
  return allMoments.find((moment) => moment.id === id);
}
