import type { Level } from '@self-care/domain/records/moodEntry';

export const LEVELS: Level[] = [1, 2, 3, 4, 5];

/** Night to sunrise. Each step is lighter than the last, so the order shows without colour vision. */
export const MOODS: Record<Level, { name: string; fill: string; ink: string }> = {
  1: { name: 'Heavy', fill: '#4D4478', ink: '#FFFDF9' },
  2: { name: 'Low', fill: '#4876A3', ink: '#FFFDF9' },
  3: { name: 'Okay', fill: '#74A99C', ink: '#2B2622' },
  4: { name: 'Good', fill: '#EDB66E', ink: '#2B2622' },
  5: { name: 'Bright', fill: '#FDE59B', ink: '#2B2622' },
};

export const ENERGY_NAMES: Record<Level, string> = {
  1: 'Drained',
  2: 'Tired',
  3: 'Steady',
  4: 'Lively',
  5: 'Buzzing',
};

export function nearestLevel(mean: number): Level {
  return Math.round(mean) as Level;
}
