import { useState } from 'react';
import { useMember } from '../../../member';
import { useAutosave } from '../../vault/editor/useAutosave';
import { useVaultQuery } from '../../vault/useVault';
import { readBringUp, saveBringUp } from '../briefStorage';

export type BringUp = {
  /** Undefined until what was saved has been read, so that nothing is typed over it. */
  text: string | undefined;
  query: { isError: boolean; refetch(): unknown };
  change(text: string): void;
  /** Why the last save failed. */
  problem?: string;
  retry(): void;
};

/** What the member wants to bring up. It is saved as they type, and kept until they clear it. */
export function useBringUp(): BringUp {
  const { db } = useMember();
  const query = useVaultQuery(['bringUp'], () => readBringUp(db), { readsOnce: true });
  const [typed, setTyped] = useState<string>();
  const { state, schedule, flush } = useAutosave();

  function change(text: string): void {
    setTyped(text);
    schedule(() => saveBringUp(db, text));
  }

  return { text: typed ?? query.data, query, change, problem: state.problem, retry: flush };
}
