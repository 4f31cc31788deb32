import type { Agreement, Setting, Settings } from '@self-care/domain/records/setting';

/** What a member agrees to: which words, and for the guide, who gets their messages. */
export type Terms = { wording: number; provider?: string };

/** What becomes of one of a file's settings. A lapsed consent is on terms that are not today's. */
export type Verdict = 'restore' | 'leave' | 'askWhich' | 'askToAgree' | 'lapsed';

type Consent = Terms & Agreement;

function hasSameTerms(one: Terms, other: Terms): boolean {
  return one.wording === other.wording && one.provider === other.provider;
}

/** A file never gives a consent. It can only show that one which is held here began earlier. */
function weighConsent(inFile: Consent | null, held?: Consent | null): Verdict {
  if (inFile === null) return held === undefined ? 'restore' : 'leave';
  if (!held || !hasSameTerms(inFile, held)) return 'lapsed';
  return inFile.agreedAt < held.agreedAt ? 'restore' : 'leave';
}

/** The one consent that is optional, and so the one that the preview may ask about. */
function weighGuideConsent(inFile: Consent | null, held: Settings, today: Terms): Verdict {
  const isGiven = (consent?: Consent | null) => Boolean(consent && hasSameTerms(consent, today));
  if (inFile === null && isGiven(held.guideConsent)) return 'askWhich';
  if (isGiven(inFile) && !isGiven(held.guideConsent)) return 'askToAgree';
  return weighConsent(inFile, held.guideConsent);
}

export function weighSetting({ name, value }: Setting, held: Settings, guide: Terms): Verdict {
  if (JSON.stringify(value) === JSON.stringify(held[name])) return 'leave';

  // Every name is listed, so that a new setting does not compile until it has a rule.
  switch (name) {
    case 'idSecret':
      return 'leave';
    case 'onboardedAt':
      return held.onboardedAt && held.onboardedAt < value ? 'leave' : 'restore';
    case 'disclaimer':
    case 'healthDataConsent':
      return weighConsent(value, held[name]);
    case 'guideConsent':
      return weighGuideConsent(value, held, guide);
    case 'regionCode':
    case 'concerns':
    case 'theme':
    case 'memoryPaused':
    case 'moodReminderTimes':
    case 'compassReminder':
      return held[name] === undefined ? 'restore' : 'askWhich';
  }
}
