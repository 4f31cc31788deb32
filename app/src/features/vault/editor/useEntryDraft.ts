import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { useRef, useState } from 'react';
import { showToast } from '../../../ui/toast';
import type { EntrySlot } from '../entries/entry';
import { type EntryChanges, saveEntry, withChanges } from '../entries/writeEntries';
import { useVault } from '../useVault';
import type { SaveState } from './autosave';
import { useAutosave } from './useAutosave';

type EntryDraft = {
  draft: EntryContent;
  change(changes: EntryChanges): void;
  state: SaveState;
  flush(): Promise<boolean>;
  isTooLarge: boolean;
};

export function useEntryDraft(openedSlot: EntrySlot, openedContent: EntryContent): EntryDraft {
  const vault = useVault();
  const { state, schedule, flush } = useAutosave();
  const [draft, setDraft] = useState(openedContent);
  const [isTooLarge, setIsTooLarge] = useState(false);
  const slot = useRef(openedSlot);
  // The title and the text can both change between two renders.
  const latest = useRef(openedContent);

  async function save(): Promise<void> {
    const saved = await saveEntry(vault, slot.current, latest.current);
    if (saved.id !== slot.current.id) {
      showToast(
        'This entry changed on another phone, so your writing carries on in a second version.',
      );
    }
    slot.current = saved;
    setIsTooLarge(saved.isTooLarge);
  }

  function change(changes: EntryChanges): void {
    latest.current = withChanges(latest.current, changes);
    setDraft(latest.current);
    schedule(save);
  }

  return { draft, change, state, flush, isTooLarge };
}
