const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** People write '20:30 or ="20:30" to stop a spreadsheet from rewriting it. */
const TEXT_GUARD = /^'|^="|"$/g;

/** The space in "9:23 PM", once Excel has opened the file as Windows text. */
const GARBLED_NARROW_SPACE = 'â€¯';

/** A date or time cell in lower case, with ordinary digits and spaces. */
export function plainFigures(cell: string): string {
  return cell
    .replace(GARBLED_NARROW_SPACE, ' ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(TEXT_GUARD, '')
    .replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
