export const HELP_POINTER = '[see “Need help now”]';

// Crisis lines are as short as three digits and look like any other number. So a number that
// long counts as one unless it is plainly something else.
const numbers = /(?:\+|\((?=\d+\) ?\d))?\p{Nd}+(?:(?:[\p{Pd}\p{Zs}().]{1,2}|,(?=\d{3}))\p{Nd}+)*/gu;
const longEnoughToDial = /\p{Nd}{3}|\d\d\D+\d\d\D+\d\d/u;
const toldToCall =
  /\b((call|dial|ring|phone|text|number)\w*( is| on| at| \d+ or)?|text \S+ to)\W{1,4}$/i;

// Some emergency numbers have two digits. "Call 15" names one, and "call 15 people" does not.
const directlyAfterCall = /\b(call|dial|ring|(?<!(the|your) )phone)(\W+\d+\W+or)? \**$/i;
const timeOrCount =
  /^\d\d(:\d|(([-–]| or | to )\d+)? (seconds|minutes|hours|days|times|people|friends)\b)/i;

const lettered = /\b(1\W?)?\d00(\W?\d{3})?[ -]?[A-Z]{3,}(-[A-Z]+)*/g;
const tripled = /\btriple\W(zero|one|nine)\b/gi;

const DIGIT_NAMES = 'zero one two three four five six seven eight nine'.split(' ');
const digit = `(?:\\d|${DIGIT_NAMES.join('|')})`;
const digitByDigit = new RegExp(`\\b${digit}(?:\\W{1,5}${digit}\\b){2,}`, 'gi');
/** Any other run of single digits is likelier to be a count, as in 4-7-8 breathing. */
const crisisCode = /911|988|999|11\d|000/;

const roundNumber = /^[1-9]\d{0,2}[05]0$/;
const withThousands = /^\d{1,3}(,\d{3})+$/;
const recentYearOrDate = /^20\d\d(\p{Pd}20\d\d|-\d\d-\d\d)?$/u;
const calmingExercise = /^(333|478|54321)$/;
const everydayShapes = [roundNumber, withThousands, recentYearOrDate, calmingExercise];

const olderYear = /^19\d\d$/;
const beforeYear = /\b(since|until|(?<!put |type |key )in) $/i;

// Narrow, so that the unit in "988 24 hours a day" does not excuse the number before it.
const amountOrRange = /^\d{1,4}(\.\d\d?|[-–]\d\d0)?$/;
const currency = /[$£€¥₹]$/;
const unit =
  /^( ?%|k\b| (percent|seconds|minutes|hours|days|weeks|months|years|times|steps|words|pages|miles|km|emails|dollars|pounds|euros)\b)/i;

function isEverydayNumber(number: string, before: string, after: string): boolean {
  if (everydayShapes.some((shape) => shape.test(number))) return true;
  if (olderYear.test(number) && beforeYear.test(before)) return true;
  return currency.test(before) || (amountOrRange.test(number) && unit.test(after));
}

function isPhoneNumber(number: string, before: string, after: string): boolean {
  const mayBeShortCode = /^\d\d/.test(number) && !timeOrCount.test(number + after);
  if (directlyAfterCall.test(before) && mayBeShortCode) return true;
  if (toldToCall.test(before) && /^\d{3}/.test(number)) return true;
  return longEnoughToDial.test(number) && !isEverydayNumber(number, before, after);
}

function isCrisisCode(run: string): boolean {
  const words = run.toLowerCase().split(/\W+/);
  const digits = words.map((word) => (/\d/.test(word) ? word : DIGIT_NAMES.indexOf(word)));
  return crisisCode.test(digits.join(''));
}

/**
 * A number may be another country's. Only the number gives way, because the words around it, such
 * as "if you have taken them, call now", are what someone at risk most needs to read.
 */
export function withoutPhoneNumbers(sentence: string): string {
  return sentence
    .replace(lettered, HELP_POINTER)
    .replace(tripled, HELP_POINTER)
    .replace(digitByDigit, (run) => (isCrisisCode(run) ? HELP_POINTER : run))
    .replace(numbers, (number: string, start: number, text: string) => {
      const before = text.slice(0, start);
      const after = text.slice(start + number.length);
      return isPhoneNumber(number, before, after) ? HELP_POINTER : number;
    });
}
