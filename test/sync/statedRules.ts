// The table of conflicts in docs/sync.md, put without the code that carries it out.
// `yieldsTo` says which change on another phone may push a change out, unseen.
// `wins` says which outcome must stand once any phone has chosen it.

const isDeletion = (body) => body === null;
const never = () => false;
const always = () => true;

const wordsAreKept = { yieldsTo: never, wins: never };
const eitherStands = { yieldsTo: always, wins: never };
const eitherStandsUnlessDeleted = { yieldsTo: always, wins: isDeletion };

function isPrivateChoice({ name, value }) {
  return (name === 'memoryPaused' && value) || (name === 'guideConsent' && value === null);
}

export const statedRules = {
  settings: { yieldsTo: always, wins: isPrivateChoice, canBeUndone: true },
  vault_keys: wordsAreKept,
  safety_contacts: wordsAreKept,
  safety_plan_items: wordsAreKept,
  crisis_checks: eitherStands,
  compass_values: wordsAreKept,
  compass_snapshots: wordsAreKept,
  journey_plans: eitherStands,
  lesson_progress: { yieldsTo: always, wins: (body) => body.completed !== null },
  moment_completions: eitherStands,
  mood_entries: wordsAreKept,
  insight_dismissals: eitherStands,
  memory_items: { yieldsTo: isDeletion, wins: isDeletion },
  conversations: eitherStandsUnlessDeleted,
  messages: eitherStandsUnlessDeleted,
  vault_entries: wordsAreKept,
};
