import type { GuideEvent, GuideRequest, Turn } from '@self-care/domain/api/guide';
import { answerMessage } from '../../server/src/guide/answerMessage.ts';
import type { GuideModel } from '../../server/src/guide/guideModel.ts';

export function memberSays(text: string, changes?: Partial<Turn>): Turn {
  return { role: 'user', text, riskFlag: 'none', isAssessed: false, ...changes };
}

export function guideSays(text: string): Turn {
  return { role: 'guide', text, riskFlag: 'none', isAssessed: true };
}

export function aGuideRequest(changes?: Partial<GuideRequest>): GuideRequest {
  return {
    messages: [memberSays('Work was a lot today.')],
    memory: [],
    memoryRoom: 3,
    localDate: '2027-01-10',
    localTime: '21:30',
    ...changes,
  };
}

export function eventsFrom(
  model: GuideModel,
  request?: Partial<GuideRequest>,
  options?: Parameters<typeof answerMessage>[3],
): Promise<GuideEvent[]> {
  const { signal } = new AbortController();
  return Array.fromAsync(answerMessage(model, aGuideRequest(request), signal, options));
}

export function sentencesIn(events: GuideEvent[]): string[] {
  return events.filter((event) => event.type === 'sentence').map((event) => event.text);
}
