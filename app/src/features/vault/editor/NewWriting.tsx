import { localStampOf } from '@self-care/domain/localTime';
import { blankContent } from '@self-care/domain/vault/entryContent';
import { useState } from 'react';
import { useServices } from '../../../services';
import { newSlot } from '../entries/writeEntries';
import { EntryEditor } from './EntryEditor';

/** Nothing is stored until the first word, so a page that is opened and left makes no entry. */
export function NewWriting({ type }: { type: 'journal' | 'letter' }) {
  const { clock, random } = useServices();
  const [now] = useState(clock.now);
  const [id] = useState(() => random.id());
  return (
    <EntryEditor isNew slot={newSlot(id, now)} content={blankContent(type, localStampOf(now))} />
  );
}
