import { agreement, regionCode, themeChoice } from '@self-care/domain/records/setting';
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { z } from 'zod';
import { useServices } from './services';

/** What the app needs before anyone's database is open, or when it will not open. */
const storedPreferences = z.object({
  regionCode: regionCode.nullable().default(null),
  theme: themeChoice.default('auto'),
  hasLock: z.boolean().default(false),
  agreements: z.object({ disclaimer: agreement, healthData: agreement }).nullable().default(null),
});

export type Preferences = z.infer<typeof storedPreferences>;

type PreferencesState = {
  status: 'reading' | 'ready' | 'failed';
  preferences: Preferences;
  /** Takes effect at once, and resolves when it is stored. */
  changePreferences(changes: Partial<Preferences>): Promise<void>;
};

const PreferencesContext = createContext<PreferencesState | null>(null);

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { preferenceStore } = useServices();
  const [status, setStatus] = useState<PreferencesState['status']>('reading');
  const [preferences, setPreferences] = useState(() => storedPreferences.parse({}));
  const latest = useRef(preferences);

  useEffect(() => {
    async function read(): Promise<void> {
      latest.current = storedPreferences.parse(JSON.parse((await preferenceStore.read()) ?? '{}'));
      setPreferences(latest.current);
      setStatus('ready');
    }
    read().catch(() => setStatus('failed'));
  }, [preferenceStore]);

  const changePreferences = useCallback(
    async (changes: Partial<Preferences>) => {
      latest.current = { ...latest.current, ...changes };
      setPreferences(latest.current);
      // After a failed read, a write would put defaults over what is stored.
      if (status === 'ready') await preferenceStore.write(JSON.stringify(latest.current));
    },
    [preferenceStore, status],
  );

  const state = useMemo(
    () => ({ status, preferences, changePreferences }),
    [status, preferences, changePreferences],
  );
  return <PreferencesContext value={state}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesState {
  const state = use(PreferencesContext);
  if (!state) throw new Error('usePreferences needs <PreferencesProvider> above it.');
  return state;
}
