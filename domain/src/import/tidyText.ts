/** Evens out what systems write differently and nobody sees: line ends, accents and padding. */
export function tidyText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '').normalize('NFC').trim();
}
