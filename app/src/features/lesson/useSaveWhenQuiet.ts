import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../../services';

const QUIET_MS = 600;

/** Holds the latest save back until things go quiet, the screen closes or the app is left. */
export function useSaveWhenQuiet(): (save: () => void) => void {
  const { appState } = useServices();
  const held = useRef<{ save(): void; timer: ReturnType<typeof setTimeout> } | null>(null);

  const flush = useCallback(() => {
    const due = held.current;
    held.current = null;
    clearTimeout(due?.timer);
    due?.save();
  }, []);

  useEffect(() => appState.onChange(flush), [appState, flush]);
  useEffect(() => flush, [flush]);

  return (save) => {
    clearTimeout(held.current?.timer);
    held.current = { save, timer: setTimeout(flush, QUIET_MS) };
  };
}
