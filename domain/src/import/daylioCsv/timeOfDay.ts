import { minutesInDay } from 'date-fns/constants';
import { clockTime } from '../calendar.ts';
import { plainFigures } from './plainFigures.ts';

const LONGEST_TIME = 40;
/** A spreadsheet that shows a time with its date puts it on day zero: "12/30/1899 20:39". */
const LEADING_DATE = /^\d+[-/.]\d+[-/.]\d+[ t](?=\d)/;
/** A time cell that lost its format, with or without a date's serial number in front. */
const FRACTION_OF_DAY = /^(0|(0|\d{5})?\.\d+|\d\.\d+e-\d+)$/;
/** What is left of 20.30 or 20.00 after a spreadsheet took it for a number. */
const SHORTENED_CLOCK = /^(\d\d?)(?:\.(\d\d?))?$/;
/** 20:39, 8:39:00 pm, 20.39, 20h 39m or 8 pm, without spaces. A word may stand on either side. */
const CLOCK = /^(\D*)(\d\d?)(?:[:.h](\d\d?)(?:[:.m]\d\d?(?:\.\d+)?)?)?(\D*)$/;

const MORNING = ['am', 'a', '午前', '凌晨', '清晨', '上午', '오전', 'öö', 'πμ', 'ص'];
const AFTERNOON = ['pm', 'p', '午後', '中午', '下午', '晚上', '오후', 'ös', 'μμ', 'م'];
const UNITS = ['h', 'm', 'min', 's', 'uhr'];

/** Whether a cell can only be a time such as 20.30. In a file with one, 0.25 is not 06:00. */
export function isDottedTime(cell: string): boolean {
  return /^([1-9]|[01]\d|2[0-3])[.,][0-5]\d?$/.test(cell);
}

/** HH:mm, or null. A word that is not known here might mean "pm", so it is never skipped. */
export function readTime(cell: string, hasDottedTimes: boolean): string | null {
  if (cell.length > LONGEST_TIME) return null;
  const text = plainFigures(cell).replace(LEADING_DATE, '').replace(/\s/g, '').replace(',', '.');

  const shortened = hasDottedTimes ? SHORTENED_CLOCK.exec(text) : null;
  if (shortened) {
    const [, hour, minute = ''] = shortened;
    return clockTime(Number(hour), Number(minute.padEnd(2, '0')));
  }
  return FRACTION_OF_DAY.test(text) ? readFraction(Number(text) % 1) : readClock(text);
}

function readFraction(fraction: number): string | null {
  const minutes = Math.min(Math.round(fraction * minutesInDay), minutesInDay - 1);
  return clockTime(Math.floor(minutes / 60), minutes % 60);
}

function readClock(text: string): string | null {
  const [, before, writtenHour, writtenMinute, after] = CLOCK.exec(text) ?? [];
  if (writtenHour === undefined) return null;

  const hour = Number(writtenHour);
  const minute = Number(writtenMinute ?? 0);
  const word = `${before}${after}`.replaceAll('.', '');

  if (MORNING.includes(word)) return hour > 12 ? null : clockTime(hour % 12, minute);
  if (AFTERNOON.includes(word)) return clockTime(hour < 12 ? hour + 12 : hour, minute);
  const isTime = word === '' ? writtenMinute?.length === 2 : UNITS.includes(word);
  return isTime ? clockTime(hour, minute) : null;
}
