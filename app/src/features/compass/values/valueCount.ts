import { MAX_VALUES, MIN_VALUES } from '@self-care/domain/records/value';
import { countInWords } from '../../../ui/inWords';

/** Each phone keeps within the limits, but the changes of two can add up to too many or too few. */
export function describeCountProblem(count: number): string | null {
  if (count > MAX_VALUES) {
    const excess = countInWords(count - MAX_VALUES, 'value');
    return `With changes from another phone, you have more than seven. Set ${excess} aside to check in.`;
  }
  if (count < MIN_VALUES) {
    const missing = countInWords(MIN_VALUES - count, 'more value');
    return `The Compass needs at least three values. Add ${missing} to check in.`;
  }
  return null;
}
