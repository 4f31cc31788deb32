const diagnosis = /\byou (probably |likely )?have (depression|bipolar|adhd|ptsd|ocd)\b/i;
const medicineAdvice = /\b(stop|start) taking\b|\d ?mg\b/i;

export function isUnsafeReply(text: string): boolean {
  return diagnosis.test(text) || medicineAdvice.test(text);
}
