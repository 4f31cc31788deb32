export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export function nameOfWeekday(isoWeekday: number): string {
  return NAMES[isoWeekday - 1] ?? '';
}
