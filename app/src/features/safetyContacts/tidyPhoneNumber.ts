/** A number copied from Contacts or a web page brings invisible marks and look-alike dashes. */
export function tidyPhoneNumber(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .trim();
}
