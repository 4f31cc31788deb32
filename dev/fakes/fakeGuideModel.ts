import { setTimeout as pause } from 'node:timers/promises';
import { isFromMember, type GuideModel } from '../../server/src/guide/guideModel.ts';

const REPLY =
  'I’m a stand-in for the guide, so I always say the same thing. Whatever brought you here, putting it into words is a good start. What is one small, kind thing you could do for yourself today?';
const PAUSE_BETWEEN_WORDS_MS = 10;

export const fakeGuideModel: GuideModel = {
  async *streamReply(_prompt, signal) {
    for (const word of REPLY.split(/(?= )/)) {
      await pause(PAUSE_BETWEEN_WORDS_MS, undefined, { signal });
      yield word;
    }
  },

  async assess({ messages }) {
    const newest = messages.findLast(isFromMember)?.text ?? '';
    if (!/walking helps me/i.test(newest)) return { riskFlag: 'none', memory: [] };
    return { riskFlag: 'none', memory: [{ kind: 'helps', text: 'Walking helps me' }] };
  },
};
