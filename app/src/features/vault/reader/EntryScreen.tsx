import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Wind from 'lucide-react-native/icons/wind';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { EmptyState, UnreadState } from '../../../ui/States';
import type { Entry } from '../entries/entry';
import { findEntry } from '../entries/readEntries';
import { WHY_UNREADABLE } from '../entries/wording';
import type { Unreadable } from '../keys/envelope';
import { useVaultQuery } from '../useVault';
import { EntryPage } from './EntryPage';
import { useDeleteEntry } from './useDeleteEntry';

function UnreadableEntry({ entry, reason }: { entry: Entry; reason: Unreadable }) {
  const navigation = useNavigation();
  const confirmDeleting = useDeleteEntry(entry);
  return (
    <EmptyState icon={LockKeyhole} {...WHY_UNREADABLE[reason]}>
      <Stack gap={4}>
        {reason === 'keyMissing' && (
          <Button
            label="Enter recovery phrase"
            onPress={() => navigation.navigate('EnterPhrase')}
          />
        )}
        <Button label="Delete this entry" variant="link" tone="care" onPress={confirmDeleting} />
      </Stack>
    </EmptyState>
  );
}

export function EntryReader({ id }: { id: string }) {
  const query = useVaultQuery(['vaultEntry', id], (vault) => findEntry(vault, id));
  const entry = query.data;

  if (entry?.content) return <EntryPage entry={entry} />;
  return (
    <Screen>
      {entry === undefined && <UnreadState query={query} />}
      {entry === null && (
        <EmptyState
          icon={Wind}
          title="This entry isn’t here"
          message="It was deleted, or it hasn’t reached this phone yet."
        />
      )}
      {entry && <UnreadableEntry entry={entry} reason={entry.unreadable} />}
    </Screen>
  );
}

export function EntryScreen({ route }: StaticScreenProps<{ id: string }>) {
  return <EntryReader id={route.params.id} />;
}
