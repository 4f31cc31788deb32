/** Daylio writes months and weekdays in the phone's language, and a spreadsheet in its own. */
const LANGUAGES = 'en ca cs da de el es fi fr hu id it ja ko nb nl pl pt ro ru sk sv tr uk zh hr';

/**
 * Many languages inflect a name that stands beside a day: "wrzesień", but "7 września". Greek
 * shows its plain form only beside a year.
 */
const MONTH_FORMS: Intl.DateTimeFormatOptions[] = [
  { month: 'long' },
  { month: 'short' },
  { month: 'long', day: 'numeric' },
  { month: 'short', day: 'numeric' },
  { month: 'long', year: 'numeric' },
];
const WEEKDAY_FORMS: Intl.DateTimeFormatOptions[] = [
  { weekday: 'long' },
  { weekday: 'short' },
  { weekday: 'long', day: 'numeric' },
];

const JANUARY_TO_DECEMBER = Array.from({ length: 12 }, (_, month) => Date.UTC(2023, month, 15));
const SUNDAY_TO_SATURDAY = Array.from({ length: 7 }, (_, day) => Date.UTC(2023, 0, 1 + day));

/** Spellings that spreadsheets and older phones use, and this phone may not. */
const ALIASES = new Map([
  ['mrz', 'märz'],
  ['janner', 'januar'],
  ['agu', 'agustus'],
  ['agt', 'agustus'],
  ['noi', 'noiembrie'],
  ['studenog', 'studeni'],
  ['фев', 'февраль'],
  ['сен', 'сентябрь'],
  ['ноя', 'ноябрь'],
  ['берез', 'березень'],
  ['верес', 'вересень'],
  ['листоп', 'листопад'],
]);

// Built on first use, so that opening the app does not pay for them.
let monthsByName: Map<string, number[]> | undefined;
let weekdaysByName: Map<string, number[]> | undefined;

/** January is 1. A word can name two: "listopada" is November in Poland, October in Croatia. */
export function monthsNamed(word: string): number[] {
  monthsByName ??= indexByName(JANUARY_TO_DECEMBER, MONTH_FORMS);
  const name = ALIASES.get(keyOf(word)) ?? word;
  const months = monthsByName.get(keyOf(name)) ?? [];
  return months.map((month) => month + 1);
}

/** Sunday is 0. */
export function weekdaysNamed(word: string): number[] {
  weekdaysByName ??= indexByName(SUNDAY_TO_SATURDAY, WEEKDAY_FORMS);
  return weekdaysByName.get(keyOf(word)) ?? [];
}

/** From every name that the phone has for these dates to their positions in the list. */
function indexByName(dates: number[], forms: Intl.DateTimeFormatOptions[]): Map<string, number[]> {
  const index = new Map<string, number[]>();
  for (const language of LANGUAGES.split(' ')) {
    for (const form of forms) {
      const formatter = new Intl.DateTimeFormat(language, { ...form, timeZone: 'UTC' });
      dates.forEach((date, position) => {
        const shown = formatter.format(date);
        const key = keyOf(form.day || form.year ? nameBesideNumber(shown) : shown);
        const known = index.get(key) ?? [];
        if (key !== '' && !known.includes(position)) index.set(key, [...known, position]);
      });
    }
  }
  return index;
}

/** The "marzo" of "15 de marzo". Hermes gets `formatToParts` wrong on iOS. */
function nameBesideNumber(shown: string): string {
  return /[\p{L}\p{M}-]{3,}/u.exec(shown)?.[0] ?? '';
}

/** Without accents, which Greek capitals drop, and with one i, since Turkish capitals have two. */
function keyOf(word: string): string {
  const bare = word.normalize('NFKD').replace(/[\p{M}.'’ʼ]/gu, '');
  return bare.toLowerCase().replaceAll('ı', 'i');
}
