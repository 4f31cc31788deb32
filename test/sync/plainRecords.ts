import { localStampOf } from '@self-care/domain/localTime';
import { moodNoted } from '../support/moods';

/** Where every phone works out the same few ids. Other records get a random one. */
export const SHARED_IDS = {
  settings: ['guideConsent', 'memoryPaused', 'theme'],
  compass_snapshots: ['2027-01-04', '2027-01-11'],
  journey_plans: ['plan'],
  lesson_progress: ['first', 'second'],
};

function settingValues({ words, instant, isChosen }) {
  return {
    guideConsent: isChosen ? { agreedAt: instant, wording: 1, provider: words } : null,
    memoryPaused: isChosen,
    theme: isChosen ? 'dark' : 'light',
  };
}

/** Each puts `words` somewhere in a valid body. The Vault's two collections have their own steps. */
const writers = {
  settings: (draft) => ({ name: draft.id, value: settingValues(draft)[draft.id] }),
  safety_contacts: ({ words }) => ({ name: words, phone: '555 0100' }),
  safety_plan_items: ({ words, instant }) => ({ part: 'signs', text: words, createdAt: instant }),
  crisis_checks: ({ words, instant, localDate, localTime, isChosen }) => ({
    startedAt: instant,
    finishedAt: instant,
    localDate,
    localTime,
    trigger: 'chat',
    conversationId: words,
    answers: { safe: 'yes', thoughts: 'no' },
    tier: 0,
    hasAcknowledgedLines: false,
    isFollowedUp: isChosen,
  }),
  compass_values: ({ words, isChosen }) => ({ label: words, position: 0, archived: isChosen }),
  compass_snapshots: ({ words, instant, localDate, isChosen, before }) => ({
    createdAt: instant,
    localDate,
    placements: [],
    note: isChosen ? words : (before?.note ?? ''),
    step: isChosen ? before?.step : { valueId: 'rest', text: words, isDone: false },
  }),
  journey_plans: ({ words, instant }) => ({
    concerns: [],
    earlierSteps: [],
    steps: [{ moduleId: 'module', lessonId: words, framework: 'CBT', concern: null }],
    generatedAt: instant,
  }),
  lesson_progress: ({ id, words, instant, localDate, isChosen, before }) => ({
    moduleId: 'module',
    lessonId: id,
    title: words,
    framework: 'CBT',
    completed: isChosen ? { completedAt: instant, localDate } : (before?.completed ?? null),
  }),
  moment_completions: ({ words, instant, localDate }) => ({
    momentId: words,
    completedAt: instant,
    localDate,
  }),
  mood_entries: ({ words, instant, localDate, localTime }) => ({
    ...moodNoted(words),
    loggedAt: instant,
    localDate,
    localTime,
  }),
  insight_dismissals: ({ words, localDate }) => ({ insightKey: words, localDate }),
  memory_items: ({ words, instant, localDate }) => ({
    kind: 'helps',
    text: words,
    sourceMessageId: null,
    localDate,
    updatedAt: instant,
  }),
  // A conversation has no words, so only its start tells one from another.
  conversations: ({ instant, localDate, localTime }) => ({
    startedAt: instant,
    localDate,
    localTime,
  }),
  messages: ({ words, instant, localDate, localTime, isChosen }) => ({
    conversationId: 'conversation',
    position: 0,
    role: 'user',
    text: words,
    createdAt: instant,
    localDate,
    localTime,
    riskFlag: 'none',
    isAssessed: isChosen,
  }),
};

export const PLAIN_COLLECTIONS = Object.keys(writers);

/** A body with new words in it, stamped by the phone's own clock. */
export function nextBody({ dice, ledger }, { now }, { collection, id, body: before }) {
  const stamps = { instant: now.toISOString(), ...localStampOf(now) };
  const draft = { id, before, words: ledger.newWords(), isChosen: dice.oneIn(2), ...stamps };
  return writers[collection](draft);
}
