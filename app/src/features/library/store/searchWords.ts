/** The words of a title or a search, without case, accents or punctuation. */
export function searchWordsOf(text: string): string[] {
  const plain = text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase();
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Each word follows a space, so that “rest” can find “restless” and pass over “interest”. */
export function searchTextOf(text: string): string {
  return ` ${searchWordsOf(text).join(' ')}`;
}
