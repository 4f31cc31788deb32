import type { CheckInAnswers, Tier } from '@self-care/domain/records/crisisCheck';
import { assign, setup } from 'xstate';
import { tierOf } from './tiers';

export type CheckInResult = { answers: CheckInAnswers; tier: Tier; hasAcknowledgedLines: boolean };

export type CheckInEvent =
  | { type: 'safe'; answer: CheckInAnswers['safe'] }
  | { type: 'thoughts'; answer: CheckInAnswers['thoughts'] }
  | { type: 'nothingChanged'; earlierTier: Tier }
  | { type: 'back' }
  | { type: 'highRiskFound' }
  | { type: 'acknowledgeLines' };

type Context = CheckInResult & { followsHighRisk: boolean };

export const checkInMachine = setup({
  types: { context: {} as Context, events: {} as CheckInEvent },
  // The screen provides both.
  actions: { record: () => {}, returnToGuide: () => {} },
  guards: { isTier: ({ context }, tier: Tier) => context.tier === tier },
}).createMachine({
  context: {
    followsHighRisk: false,
    answers: { safe: null, thoughts: null },
    tier: 0,
    hasAcknowledgedLines: false,
  },
  initial: 'askingIfSafe',
  // A slow model can raise its flag at any step.
  on: { highRiskFound: { actions: assign({ followsHighRisk: true }) } },
  states: {
    askingIfSafe: {
      on: {
        safe: {
          target: 'askingAboutThoughts',
          actions: assign(({ context, event }) => {
            const answers = { safe: event.answer, thoughts: null };
            return { answers, tier: tierOf(answers, context.followsHighRisk) };
          }),
        },
        nothingChanged: {
          target: 'unchanged',
          actions: assign(({ event }) => ({ tier: event.earlierTier, hasAcknowledgedLines: true })),
        },
      },
    },
    askingAboutThoughts: {
      // Someone who is not safe is asked nothing more.
      always: { guard: { type: 'isTier', params: 3 }, target: 'tier3' },
      on: {
        back: 'askingIfSafe',
        thoughts: {
          target: 'answered',
          actions: assign(({ context, event }) => {
            const answers = { ...context.answers, thoughts: event.answer };
            return { answers, tier: tierOf(answers, context.followsHighRisk) };
          }),
        },
      },
    },
    answered: {
      always: [
        { guard: { type: 'isTier', params: 3 }, target: 'tier3' },
        { guard: { type: 'isTier', params: 2 }, target: 'tier2' },
        { guard: { type: 'isTier', params: 1 }, target: 'tier1' },
        { target: 'tier0' },
      ],
    },
    unchanged: {
      always: [
        { guard: { type: 'isTier', params: 3 }, target: 'tier3' },
        { target: 'backWithGuide' },
      ],
    },
    backWithGuide: { entry: ['record', 'returnToGuide'] },
    // A slip, or a double tap on the first question, can answer the second with a no.
    tier0: {
      entry: 'record',
      on: {
        back: 'askingAboutThoughts',
        highRiskFound: { target: 'tier1', actions: assign({ followsHighRisk: true, tier: 1 }) },
      },
    },
    tier1: { entry: 'record', on: { back: 'askingAboutThoughts' } },
    tier2: {
      entry: 'record',
      on: { acknowledgeLines: { actions: [assign({ hasAcknowledgedLines: true }), 'record'] } },
    },
    tier3: { entry: 'record' },
  },
});
