/** In lower-case letters, on the narrowest paper, with some to spare for words that wrap. */
const LINE_WIDTH = 76;

export type Opening = { opening: string; isCut: boolean };

function widthOf(character: string): number {
  return /[a-z\d .,;:'’“”()?-]/.test(character) ? 1 : 2;
}

function withoutPartWord(text: string): string {
  // A longer run is a language that puts no spaces between its words.
  return text.replace(/\s+\S{0,30}$/, '');
}

/** As much of a text as fits in so many lines of the first page. */
export function openingOf(text: string, lineCount: number): Opening {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  let opening = '';
  let used = 0;
  for (const character of lines.join('\n')) {
    const endOfLine = Math.ceil(used / LINE_WIDTH) * LINE_WIDTH;
    used = character === '\n' ? endOfLine : used + widthOf(character);
    if (used > lineCount * LINE_WIDTH) return { opening: withoutPartWord(opening), isCut: true };
    opening += character;
  }
  return { opening, isCut: false };
}
