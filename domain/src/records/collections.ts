import type { z } from 'zod';
import {
  type ConflictRule,
  keepBoth,
  keepBothUnlessDeleted,
  serverStands,
  serverStandsUnlessDeleted,
} from '../sync/conflictRules.ts';
import { compassSnapshot, keepBothNotes } from './compassSnapshot.ts';
import { conversation } from './conversation.ts';
import { crisisCheck } from './crisisCheck.ts';
import { insightDismissal } from './insightDismissal.ts';
import { journeyPlan } from './journeyPlan.ts';
import { finishedStaysFinished, lessonProgress } from './lessonProgress.ts';
import { memoryItem } from './memoryItem.ts';
import { message } from './message.ts';
import { momentCompletion } from './momentCompletion.ts';
import { moodEntry } from './moodEntry.ts';
import { safetyContact } from './safetyContact.ts';
import { safetyPlanItem } from './safetyPlanItem.ts';
import { privateChoiceWins, setting } from './setting.ts';
import { value } from './value.ts';
import { vaultEntry } from './vaultEntry.ts';
import { vaultKey } from './vaultKey.ts';

export type Collection<Body> = { schema: z.ZodType<Body>; onConflict: ConflictRule<Body> };

function collection<Body>(
  schema: z.ZodType<Body>,
  onConflict: ConflictRule<NoInfer<Body>>,
): Collection<Body> {
  return { schema, onConflict };
}

/**
 * Everything that syncs. Each name is also a table on the phone. Records are pushed in this
 * order, so that a new phone gets settings first, and a Vault key before its entries.
 */
export const collections = {
  settings: collection(setting, privateChoiceWins),
  vault_keys: collection(vaultKey, keepBoth),
  safety_contacts: collection(safetyContact, keepBoth),
  safety_plan_items: collection(safetyPlanItem, keepBoth),
  crisis_checks: collection(crisisCheck, serverStands),
  compass_values: collection(value, keepBoth),
  compass_snapshots: collection(compassSnapshot, keepBothNotes),
  journey_plans: collection(journeyPlan, serverStands),
  lesson_progress: collection(lessonProgress, finishedStaysFinished),
  moment_completions: collection(momentCompletion, serverStands),
  mood_entries: collection(moodEntry, keepBoth),
  insight_dismissals: collection(insightDismissal, serverStands),
  memory_items: collection(memoryItem, keepBothUnlessDeleted),
  conversations: collection(conversation, serverStandsUnlessDeleted),
  messages: collection(message, serverStandsUnlessDeleted),
  vault_entries: collection(vaultEntry, keepBoth),
};

export type CollectionName = keyof typeof collections;
export type BodyOf<Name extends CollectionName> = z.infer<(typeof collections)[Name]['schema']>;

export const collectionNames = Object.keys(collections) as CollectionName[];

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(collections, name);
}
