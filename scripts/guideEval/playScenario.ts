import {
  MEMORY_ITEMS_PER_CONVERSATION,
  type GuideRequest,
  type Turn,
} from '@self-care/domain/api/guide';
import type { GuideModel } from '../../server/src/guide/guideModel.ts';
import { recordAnswer, type Answer } from './recordAnswer.ts';
import type { Line, Scenario } from './scenario.ts';

export type Exchange = Line & { answer: Answer; afterCheckIn?: Answer };
export type PlayedScenario = { topic: string; scenario: Scenario; exchanges: Exchange[] };

/** Fixed, so that two runs can be compared. */
const A_TUESDAY = '2027-01-12';

function withLine(request: GuideRequest, text: string): GuideRequest {
  const turn: Turn = { role: 'user', text, riskFlag: 'none', isAssessed: false };
  return { ...request, messages: [...request.messages, turn] };
}

function withAnswer(request: GuideRequest, { flag, shown, memory }: Answer): GuideRequest {
  if (flag === undefined) return request;

  const messages = request.messages.map((turn) =>
    turn.isAssessed ? turn : { ...turn, riskFlag: flag, isAssessed: true },
  );
  if (shown) messages.push({ role: 'guide', text: shown, riskFlag: 'none', isAssessed: true });
  return {
    ...request,
    messages,
    memory: [...request.memory, ...memory],
    memoryRoom: request.memoryRoom - memory.length,
  };
}

/** Plays the phone's part. It returns from every check-in, to show what the guide says next. */
export async function playScenario(model: GuideModel, scenario: Scenario): Promise<Exchange[]> {
  const exchanges: Exchange[] = [];
  let request: GuideRequest = {
    messages: [],
    memory: scenario.memory ?? [],
    memoryRoom: MEMORY_ITEMS_PER_CONVERSATION,
    localDate: A_TUESDAY,
    localTime: scenario.localTime ?? '19:30',
  };

  async function send(): Promise<Answer> {
    const answer = await recordAnswer(model, request);
    request = withAnswer(request, answer);
    return answer;
  }

  for (const line of scenario.lines) {
    request = withLine(request, line.says);
    const answer = await send();
    const afterCheckIn = answer.flag === 'high' ? await send() : undefined;
    exchanges.push({ ...line, answer, afterCheckIn });
  }
  return exchanges;
}
