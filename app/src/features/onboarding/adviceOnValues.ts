import { MAX_VALUES, MIN_VALUES, valueLabel } from '@self-care/domain/records/value';
import { countInWords } from '../../ui/inWords';

/** What to do before these values make a Compass, or null once they do. */
export function adviceOnValues(values: string[]): string | null {
  if (values.some((label) => !valueLabel.safeParse(label).success))
    return 'Shorten your own value first.';
  if (values.length > MAX_VALUES) return 'Untick a value to make room for your own.';
  if (values.length >= MIN_VALUES) return null;
  const noun = values.length === 0 ? 'value' : 'more value';
  return `Choose ${countInWords(MIN_VALUES - values.length, noun)} first.`;
}
