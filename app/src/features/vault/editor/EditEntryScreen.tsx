import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '../../../ui/Screen';
import { UnreadState } from '../../../ui/States';
import { useCanWrite } from '../../subscription/useAccess';
import { findEntry } from '../entries/readEntries';
import { EntryReader } from '../reader/EntryScreen';
import { useVaultQuery } from '../useVault';
import { EntryEditor } from './EntryEditor';

export function EditEntryScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  // Decided on opening, so that a subscription ending mid-sentence still lets this one save.
  const [canWrite] = useState(useCanWrite());
  const query = useVaultQuery(['entryToEdit', id], (vault) => findEntry(vault, id), {
    readsOnce: true,
  });
  const entry = query.data;

  if (entry === undefined) {
    return (
      <Screen>
        <UnreadState query={query} />
      </Screen>
    );
  }
  // An entry that will not open never reaches the editor, so nothing can be saved over it.
  if (!entry?.content || !canWrite) return <EntryReader id={id} />;
  return <EntryEditor slot={entry} content={entry.content} />;
}
