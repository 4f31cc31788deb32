import { getCalendars, getLocales } from 'expo-localization';

export type Locale = { regionCode: string | null; uses24HourClock: boolean };

export function readLocale(): Locale {
  return {
    regionCode: getLocales()[0].regionCode,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}
