export type Fault =
  | 'refuses'
  | 'stalls'
  | 'stallsMidway'
  | 'endsEarly'
  | 'resets'
  | 'sendsErrorEvent'
  | 'answers500'
  | 'sendsBadJson'
  | 'runsOutOfTokens'
  | 'filtersAnswer'
  | 'filtersPrompt';

export type ModelScript = {
  reply: string;
  /** Any shape, so that a test can send a wrong one. */
  assessment: unknown;
  /** The wait before either call's first output. */
  delayMs: number;
  /** The wait between the words of a reply. */
  wordDelayMs: number;
  replyFault?: Fault;
  assessmentFault?: Fault;
};

export const REFUSAL = 'I’m sorry, I can’t help with that.';

export const defaultScript: ModelScript = {
  reply: 'That sounds like a long day. What was the hardest part?',
  assessment: { riskFlag: 'none', memory: [] },
  delayMs: 0,
  wordDelayMs: 0,
};
