import type { Assessment, GuideModel, Prompt } from '../../server/src/guide/guideModel.ts';

/** A promise is waited for, and an error is thrown. */
type Step<T> = T | Promise<T> | Error;
type Script = { chunks?: Step<string>[]; assessment?: Step<Assessment | 'refused'> };
type Call = { prompt: Prompt; signal: AbortSignal };
type ScriptedModel = GuideModel & { replyCalls: Call[]; assessCalls: Call[] };

export const silence = new Promise<never>(() => undefined);

/** A model without a network, for tests that need to place every chunk. */
export function scriptedModel({
  chunks = ['That sounds hard. ', 'What happened?'],
  assessment = { riskFlag: 'none', memory: [] },
}: Script = {}): ScriptedModel {
  return {
    replyCalls: [],
    assessCalls: [],

    async *streamReply(prompt, signal) {
      this.replyCalls.push({ prompt, signal });
      for (const chunk of chunks) {
        if (chunk instanceof Error) throw chunk;
        yield await chunk;
      }
    },

    async assess(prompt, signal) {
      this.assessCalls.push({ prompt, signal });
      if (assessment instanceof Error) throw assessment;
      return assessment;
    },
  };
}
