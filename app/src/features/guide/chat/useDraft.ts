import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useMember } from '../../../member';
import { saveDraft, unsentDraft } from '../draftStorage';

export type Draft = { text: string; setText(text: string): void };

/** The words are still on screen, and Send says so if the phone can't store them. */
function carryOn(): void {}

/** What the member has typed and not sent. It stays on this phone, and outlasts a kill. */
export function useDraft(): Draft {
  const { db } = useMember();
  const [text, show] = useState('');
  const lastStored = useRef('');

  // An import can change the stored draft while this tab is out of sight.
  useFocusEffect(
    useCallback(() => {
      unsentDraft.read(db).then((stored) => {
        if ((stored ?? '') === lastStored.current) return;
        lastStored.current = stored ?? '';
        show(lastStored.current);
      }, carryOn);
    }, [db]),
  );

  function setText(typed: string): void {
    show(typed);
    saveDraft(db, typed).then(() => (lastStored.current = typed), carryOn);
  }

  return { text, setText };
}
