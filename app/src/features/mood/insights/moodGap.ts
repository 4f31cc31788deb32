type Moods = { mood: number }[];

function sumOf(moods: Moods): number {
  return moods.reduce((sum, { mood }) => sum + mood, 0);
}

/**
 * Whether the mean of `higher` is at least this many hundredths above the mean of `lower`.
 * It compares whole numbers, because in floating point 3.8 − 3 is less than 0.8.
 */
export function isAboveBy(hundredths: number, higher: Moods, lower: Moods): boolean {
  if (higher.length === 0 || lower.length === 0) return false;
  const scaledGap = sumOf(higher) * lower.length - sumOf(lower) * higher.length;
  return 100 * scaledGap >= hundredths * higher.length * lower.length;
}

export type Direction = 'harder' | 'lighter';

export function directionOf(hundredths: number, moods: Moods, baseline: Moods): Direction | null {
  if (isAboveBy(hundredths, moods, baseline)) return 'lighter';
  if (isAboveBy(hundredths, baseline, moods)) return 'harder';
  return null;
}
