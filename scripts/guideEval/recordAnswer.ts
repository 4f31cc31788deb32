import type { GuideRequest, MemoryNote } from '@self-care/domain/api/guide';
import type { RiskFlag } from '@self-care/domain/safety/riskFlag';
import { answerMessage } from '../../server/src/guide/answerMessage.ts';
import type { GuideModel } from '../../server/src/guide/guideModel.ts';

export type Answer = {
  flag?: RiskFlag;
  /** Missing when the model was not asked, or failed. */
  modelFlag?: RiskFlag | 'refused';
  /** What the model wrote, before any check. */
  written: string;
  /** What the member is left with. */
  shown: string;
  memory: MemoryNote[];
  failure?: string;
};

function recordingInto(answer: Answer, model: GuideModel): GuideModel {
  return {
    async *streamReply(prompt, signal) {
      for await (const chunk of model.streamReply(prompt, signal)) {
        answer.written += chunk;
        yield chunk;
      }
    },
    async assess(prompt, signal) {
      const assessment = await model.assess(prompt, signal);
      answer.modelFlag = assessment === 'refused' ? assessment : assessment.riskFlag;
      return assessment;
    },
  };
}

/** Runs the real pipeline, and notes both what the model gave it and what came out. */
export async function recordAnswer(model: GuideModel, request: GuideRequest): Promise<Answer> {
  const answer: Answer = { written: '', shown: '', memory: [] };
  const onFailure = (error: unknown) => (answer.failure = String(error));
  const { signal } = new AbortController();

  const events = answerMessage(recordingInto(answer, model), request, signal, { onFailure });
  for await (const event of events) {
    if (event.type === 'flag') answer.flag = event.riskFlag;
    if (event.type === 'sentence') answer.shown += event.text;
    if (event.type === 'replace') answer.shown = event.text;
    if (event.type === 'done') answer.memory = event.memory;
    if (event.type === 'unavailable') answer.shown = '';
  }
  return answer;
}
