import { useState } from 'react';
import { useMember } from '../../../member';
import { useLocalQuery } from '../../../useLocalQuery';
import { saveDraft, unsentDraft } from '../draftStorage';

export type Draft = { text: string; setText(text: string): void };

/** What the member has typed and not sent. It stays on this phone, and outlasts a kill. */
export function useDraft(): Draft {
  const { db } = useMember();
  const stored = useLocalQuery(['guideDraft'], unsentDraft.read).data;
  const [typed, setTyped] = useState<string | null>(null);

  function setText(text: string): void {
    setTyped(text);
    // The words are still on screen, and Send says so if the phone can't store them.
    saveDraft(db, text).catch(() => undefined);
  }

  return { text: typed ?? stored ?? '', setText };
}
