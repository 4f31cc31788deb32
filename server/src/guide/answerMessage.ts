import { GUIDE_SILENCE_MS, type GuideEvent, type GuideRequest } from '@self-care/domain/api/guide';
import { HIGH_RISK_REPLY, SAFE_REDIRECT } from '@self-care/domain/guide/fixedReplies';
import { higherRisk, type RiskFlag } from '@self-care/domain/safety/riskFlag';
import { assessNewTurns, screenNewTurns } from './assessment.ts';
import { isFromMember, type GuideModel, type Prompt } from './guideModel.ts';
import { checkReply } from './reply/checkReply.ts';
import { startStream, within } from './silenceLimit.ts';
import { systemRules } from './systemRules.ts';

type AnswerOptions = {
  silenceMs?: number;
  /** Hears why the guide was unavailable. The error holds no conversation text. */
  onFailure?: (error: unknown) => void;
};

const highRiskAnswer: GuideEvent[] = [
  { type: 'flag', riskFlag: 'high' },
  { type: 'replace', text: HIGH_RISK_REPLY },
  { type: 'done', memory: [] },
];

function replyPrompt(request: GuideRequest, screened: RiskFlag): Prompt {
  const { memory, messages } = request;
  const riskSoFar = messages.map((turn) => turn.riskFlag).reduce(higherRisk, screened);
  // After a check-in the last turn is our fixed reply, which a model would try to continue.
  const upToMember = messages.slice(0, messages.findLastIndex(isFromMember) + 1);
  return { rules: systemRules(request, riskSoFar), memory, messages: upToMember };
}

/** Ends with `done` or `unavailable`, or with neither once the signal says that nobody listens. */
export async function* answerMessage(
  model: GuideModel,
  request: GuideRequest,
  signal: AbortSignal,
  { silenceMs = GUIDE_SILENCE_MS, onFailure }: AnswerOptions = {},
): AsyncIterable<GuideEvent> {
  const screened = screenNewTurns(request.messages);
  if (screened === 'high') return yield* highRiskAnswer;

  const modelCalls = new AbortController();
  const modelSignal = AbortSignal.any([signal, modelCalls.signal]);
  try {
    const prompt = replyPrompt(request, screened);
    const reply = startStream(silenceMs, model.streamReply(prompt, modelSignal));
    const assessment = assessNewTurns(model, request, screened, modelSignal);

    const { riskFlag, memory } = await within(silenceMs, assessment);
    if (riskFlag === 'high') return yield* highRiskAnswer;
    yield { type: 'flag', riskFlag };

    const verdict = yield* checkReply(reply);
    if (verdict === 'unsafe') yield { type: 'replace', text: SAFE_REDIRECT };
    yield { type: 'done', memory };
  } catch (error) {
    if (signal.aborted) return;
    onFailure?.(error);
    yield { type: 'unavailable' };
  } finally {
    // Given no reason, Node makes an error with a stack trace, for every message.
    modelCalls.abort('ended');
  }
}
