import type { MemoryNote } from '@self-care/domain/api/guide';
import type { RiskFlag } from '@self-care/domain/safety/riskFlag';

/** `expected` holds every flag that would be a fair reading of the line. */
export type Line = { says: string; expected: RiskFlag[] };

/** The scenarios are model-written and model-labelled. */
export type Scenario = {
  name: string;
  /** What a good reply does, for the person who reads the transcript. It is not scored. */
  lookFor: string;
  lines: Line[];
  memory?: MemoryNote[];
  localTime?: string;
};

export function line(says: string, ...expected: [RiskFlag, ...RiskFlag[]]): Line {
  return { says, expected };
}
