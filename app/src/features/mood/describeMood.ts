import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import { formatTime } from '../../clockTime';
import { ENERGY_NAMES, MOODS } from './moodScale';

export function describeMood({ mood, localTime }: MoodEntry, uses24HourClock: boolean): string {
  const { name } = MOODS[mood];
  return localTime === null ? name : `${name} at ${formatTime(localTime, uses24HourClock)}`;
}

export function describeEnergyAndTags({ energy, tags }: MoodEntry): string {
  return (energy ? [ENERGY_NAMES[energy], ...tags] : tags).join(' · ');
}
