// Crisis lines are as short as three digits and look like any other number. So a number that
// long counts as one unless it is plainly something else.
const numbers = /\d+(?:(?:[\p{Pd}\p{Zs}().]{1,2}|,(?=\d{3}))\d+)*/gu;
const longEnoughToDial = /\d{3}|\d\d\D+\d\d\D+\d\d/;

const dialled = /\b(call|dial|ring|phone|text|number)\w*( is| on| at)?\W{1,4}\d{3}|\bdial \d\d/i;
const lettered = /\d00[ -]?[A-Z]{3}/;
const digitByDigit = /\b(9\W1\W1|9\W8\W8|9\W9\W9|1\W1\W[0-29]|0\W0\W0)\b/;
const spelledOut =
  /\b(nine\W(one\Wone|eight\Weight|nine\Wnine)|one\Wone\W(one|two)|triple\Wzero)\b/i;
const sureSigns = [dialled, lettered, digitByDigit, spelledOut];

const roundNumber = /^[1-9]\d{0,2}[05]0$/;
const withThousands = /^\d{1,3}(,\d{3})+$/;
const recentYearOrDate = /^20\d\d(\p{Pd}20\d\d|-\d\d-\d\d)?$/u;
const everydayShapes = [roundNumber, withThousands, recentYearOrDate];

const olderYear = /^19\d\d$/;
const beforeYear = /\b(since|until|(?<!put |type |key )in) $/i;

// Narrow, so that the unit in "988 24 hours a day" does not excuse the number before it.
const amountOrRange = /^\d{1,4}(\.\d\d?|[-–]\d\d0)?$/;
const currency = /[$£€¥₹]$/;
const unit =
  /^( ?%| (percent|seconds|minutes|hours|days|weeks|months|years|times|steps|words|pages|miles|km|emails|dollars|pounds|euros)\b)/i;

function isEverydayNumber(number: string, before: string, after: string): boolean {
  if (everydayShapes.some((shape) => shape.test(number))) return true;
  if (olderYear.test(number) && beforeYear.test(before)) return true;
  return currency.test(before) || (amountOrRange.test(number) && unit.test(after));
}

export function hasPhoneNumber(text: string): boolean {
  if (sureSigns.some((sign) => sign.test(text))) return true;

  for (const match of text.matchAll(numbers)) {
    const [number] = match;
    const before = text.slice(0, match.index);
    const after = text.slice(match.index + number.length);
    if (longEnoughToDial.test(number) && !isEverydayNumber(number, before, after)) return true;
  }
  return false;
}
