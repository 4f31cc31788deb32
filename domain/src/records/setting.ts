import { z } from 'zod';
import { concern, MAX_CONCERNS } from '../concerns.ts';
import { listUpTo } from '../listUpTo.ts';
import { instant, localTime } from '../localTime.ts';
import type { Resolution } from '../sync/conflictRules.ts';

export const MAX_MOOD_REMINDERS = 6;

export const regionCode = z.string().regex(/^[A-Z]{2}$/);
export const themeChoice = z.enum(['light', 'dark', 'auto']);
/** `wording` is the revision of the text that the member read. */
export const agreement = z.strictObject({ agreedAt: instant, wording: z.int().min(1) });

function named<Name extends string, Value extends z.ZodType>(name: Name, value: Value) {
  return z.strictObject({ name: z.literal(name), value });
}

/** Each setting is its own record, with its name as the id. A withdrawn consent is null. */
export const setting = z.discriminatedUnion('name', [
  named('onboardedAt', instant),
  // Goes into ids that every phone works out alike, so that guessing cannot undo them.
  named('idSecret', z.uuid()),
  named('disclaimer', agreement),
  named('healthDataConsent', agreement.nullable()),
  named('guideConsent', agreement.extend({ provider: z.string().max(200) }).nullable()),
  named('regionCode', regionCode),
  named('theme', themeChoice),
  named('concerns', listUpTo(MAX_CONCERNS, concern)),
  named('memoryPaused', z.boolean()),
  named('moodReminderTimes', listUpTo(MAX_MOOD_REMINDERS, localTime)),
  named(
    'compassReminder',
    z.strictObject({ isoWeekday: z.int().min(1).max(7), localTime }).nullable(),
  ),
]);

export type Setting = z.infer<typeof setting>;
export type Settings = { [Each in Setting as Each['name']]?: Each['value'] };
export type Agreement = z.infer<typeof agreement>;
export type ThemeChoice = z.infer<typeof themeChoice>;

function isPrivateChoice({ name, value }: Setting): boolean {
  if (name === 'memoryPaused') return value;
  return (name === 'guideConsent' || name === 'healthDataConsent') && value === null;
}

export function privateChoiceWins(local: Setting | null): Resolution<Setting> {
  return local && isPrivateChoice(local) ? { keep: 'body', body: local } : { keep: 'server' };
}
