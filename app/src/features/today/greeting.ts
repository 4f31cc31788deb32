export function isSmallHours(hour: number): boolean {
  return hour < 5;
}

export function greetingAt(hour: number): string {
  if (isSmallHours(hour)) return 'It’s late.\nGood to see you.';
  if (hour < 12) return 'Good morning.';
  if (hour < 17) return 'Good afternoon.';
  return 'Good evening.';
}
