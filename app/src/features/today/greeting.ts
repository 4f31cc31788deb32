export function greetingAt(hour: number): string {
  if (hour < 5) return 'It’s late.\nGood to see you.';
  if (hour < 12) return 'Good morning.';
  if (hour < 17) return 'Good afternoon.';
  return 'Good evening.';
}
