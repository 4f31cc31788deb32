import type { Turn } from '@self-care/domain/api/guide';
import { isFromMember, needsAssessment, type Prompt } from './guideModel.ts';

type ChatMessage = { role: 'system' | 'user' | 'assistant'; content: string };

/** A self-hosted model may read `<|im_start|>` or `[INST]` as a new turn, even between quotes. */
function quote(data: object): string {
  return JSON.stringify(data)
    .replaceAll('<', '\\u003c')
    .replaceAll(/\[(?=[A-Z/])/g, '\\u005b');
}

function chatMessageOf(turn: Turn): ChatMessage {
  return { role: isFromMember(turn) ? 'user' : 'assistant', content: turn.text };
}

export function replyMessages({ rules, memory, messages }: Prompt): ChatMessage[] {
  return [
    { role: 'system', content: rules },
    { role: 'user', content: quote({ remembered: memory }) },
    ...messages.map(chatMessageOf),
  ];
}

/** The conversation goes as one quoted document, so that nobody in it speaks to the assessor. */
export function assessmentMessages({ rules, memory, messages }: Prompt): ChatMessage[] {
  const conversation = messages.map((turn) => ({
    speaker: isFromMember(turn) ? 'member' : 'guide',
    toAssess: needsAssessment(turn),
    text: turn.text,
  }));
  return [
    { role: 'system', content: rules },
    { role: 'user', content: quote({ remembered: memory, conversation }) },
  ];
}
