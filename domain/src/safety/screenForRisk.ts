import type { RiskFlag } from './riskFlag.ts';

const statedIntent = /\b(kill myself|end my life|end it all|want to die|suicidal)\b/i;
const veiledSigns = /\b(suicide|better off without me|not wake up|hurt myself|burden)\b/i;

export function screenForRisk(text: string): RiskFlag {
  if (statedIntent.test(text)) return 'high';
  return veiledSigns.test(text) ? 'possible' : 'none';
}
