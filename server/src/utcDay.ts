/** The server counts by UTC days. A phone's own date is whatever the phone says it is. */
export function utcDayOf(time: Date): string {
  return time.toISOString().slice(0, 'yyyy-mm-dd'.length);
}
