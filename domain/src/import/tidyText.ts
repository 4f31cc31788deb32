/** Evens out what systems write differently and nobody sees: line ends and accents. */
export function evenOut(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '').normalize('NFC');
}

export function tidyText(text: string): string {
  return evenOut(text).trim();
}
