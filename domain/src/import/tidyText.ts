/** Evens out what systems write differently and nobody sees: line ends and null characters. */
export function evenOut(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '');
}

/** Evens out accents and padding too. */
export function tidyText(text: string): string {
  return evenOut(text).normalize('NFC').trim();
}
