import type { EntryType } from '@self-care/domain/vault/entryContent';
import { useState } from 'react';
import { Screen } from '../../ui/Screen';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import { useCanWrite } from '../subscription/useAccess';
import { NewWriting } from './editor/NewWriting';
import { KindChoices } from './KindChoices';
import { NewPhotos } from './photos/NewPhotos';
import { EntryReader } from './reader/EntryScreen';
import { NewMemo } from './voice/NewMemo';

/** Choosing, making and then seeing an entry share one route, so that Back returns to the list. */
export function NewEntryScreen() {
  const canWrite = useCanWrite();
  const [type, setType] = useState<EntryType | null>(null);
  const [keptId, setKeptId] = useState<string | null>(null);

  if (keptId) return <EntryReader id={keptId} />;
  if (type === 'voice') return <NewMemo onKept={setKeptId} />;
  if (type === 'photo') return <NewPhotos onKept={setKeptId} />;
  if (type) return <NewWriting type={type} />;

  return (
    <Screen title="What would you like to keep?">
      <ReadOnlyNotice />
      {canWrite && <KindChoices onChoose={setType} />}
    </Screen>
  );
}
