import { agreement, regionCode, themeChoice } from '@self-care/domain/records/setting';
import { createContext, use, useSyncExternalStore } from 'react';
import { z } from 'zod';
import type { PreferenceStore } from './device/preferenceStore';
import { createObservable, type Observable } from './observable';

/** What the app needs before anyone's database is open, or when it will not open. */
const storedPreferences = z.object({
  // These two belong to the phone, and outlast any member.
  regionCode: regionCode.nullable().default(null),
  hasLock: z.boolean().default(false),
  /** Whose theme and agreements these are. Null until the person who agreed has signed in. */
  memberId: z.string().nullable().default(null),
  theme: themeChoice.default('auto'),
  agreements: z.object({ disclaimer: agreement, healthData: agreement }).nullable().default(null),
});

export type Preferences = z.infer<typeof storedPreferences>;

const FOR_A_NEWCOMER: Partial<Preferences> = { memberId: null, theme: 'auto', agreements: null };

type PreferencesState = { status: 'reading' | 'ready' | 'failed'; preferences: Preferences };

export type PhonePreferences = Observable<PreferencesState> & {
  read(): Promise<void>;
  /** Takes effect at once, and resolves when it is stored. */
  change(changes: Partial<Preferences>): Promise<void>;
  /** Drops any theme and agreements that another member left. */
  claimFor(memberId: string): Promise<void>;
  forgetMember(memberId: string): Promise<void>;
};

export function createPreferences(store: PreferenceStore): PhonePreferences {
  const defaults = storedPreferences.parse({});
  const state = createObservable<PreferencesState>({ status: 'reading', preferences: defaults });

  async function read(): Promise<void> {
    try {
      const json = (await store.read()) ?? '{}';
      state.set({ status: 'ready', preferences: storedPreferences.parse(JSON.parse(json)) });
    } catch {
      state.set({ status: 'failed', preferences: defaults });
    }
  }

  async function change(changes: Partial<Preferences>): Promise<void> {
    const { status, preferences } = state.get();
    const changed = { ...preferences, ...changes };
    state.set({ status, preferences: changed });
    // After a failed read, a write would put defaults over what is stored.
    if (status === 'ready') await store.write(JSON.stringify(changed));
  }

  async function claimFor(memberId: string): Promise<void> {
    const ownerId = state.get().preferences.memberId;
    if (ownerId === null) await change({ memberId });
    else if (ownerId !== memberId) await change({ ...FOR_A_NEWCOMER, memberId });
  }

  async function forgetMember(memberId: string): Promise<void> {
    if (state.get().preferences.memberId === memberId) await change(FOR_A_NEWCOMER);
  }

  return { get: state.get, subscribe: state.subscribe, read, change, claimFor, forgetMember };
}

export const PreferencesContext = createContext<PhonePreferences | null>(null);

export function usePreferences(): PreferencesState & {
  changePreferences: PhonePreferences['change'];
} {
  const preferences = use(PreferencesContext);
  if (!preferences) throw new Error('usePreferences needs <App> above it.');
  const state = useSyncExternalStore(preferences.subscribe, preferences.get);
  return { ...state, changePreferences: preferences.change };
}
