import type { Rule } from '../text/rule.ts';

/** There is no `unlessNear`: a reply streams, so a later sentence cannot excuse an earlier one. */
export type ReplyRule = Omit<Rule, 'unlessNear'> & {
  /** Unsafe even inside a refusal or a warning, since the detail itself does the harm. */
  howeverFramed?: true;
};
