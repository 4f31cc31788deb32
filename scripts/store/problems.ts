/** Lists what is asked for but not intended, and the other way round. */
export function compare(asked: string[], intended: Record<string, string>): string[] {
  const surplus = asked.filter((name) => !(name in intended));
  const missing = Object.entries(intended).filter(([name]) => !asked.includes(name));
  return [
    ...surplus.map((name) => `${name} is asked for, but nothing uses it.`),
    ...missing.map(([name, use]) => `${name} is missing. It is for: ${use}.`),
  ];
}

/** Takes each possible problem with whether it was found, and lists those that were. */
export function found(problems: Record<string, boolean>): string[] {
  return Object.keys(problems).filter((problem) => problems[problem]);
}
