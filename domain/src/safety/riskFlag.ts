import { z } from 'zod';

export const riskFlag = z.enum(['none', 'possible', 'high']);

export type RiskFlag = z.infer<typeof riskFlag>;

const severity: Record<RiskFlag, number> = { none: 0, possible: 1, high: 2 };

/** A second opinion can raise a flag but never lower one. */
export function higherRisk(a: RiskFlag, b: RiskFlag): RiskFlag {
  return severity[b] > severity[a] ? b : a;
}
