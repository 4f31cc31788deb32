function dialable(number: string): string {
  // In "+44 (0)20…" the bracketed zero is dialled only when the country code is not.
  const withoutTrunkZero = number.trim().startsWith('+') ? number.replace('(0)', '') : number;
  return withoutTrunkZero.replace(/[^\d+*#]/g, '').replaceAll('#', '%23');
}

export function callLink(number: string): string {
  return `tel:${dialable(number)}`;
}

export function textLink(number: string, keyword: string | null, platform: string): string {
  if (keyword === null) return `sms:${dialable(number)}`;
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${dialable(number)}${separator}body=${encodeURIComponent(keyword)}`;
}
