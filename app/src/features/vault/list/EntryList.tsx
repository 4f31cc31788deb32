import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { EntryType } from '@self-care/domain/vault/entryContent';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { explain } from '../../../memberError';
import { PagedList } from '../../../PagedList';
import { useServices } from '../../../services';
import { IconButton } from '../../../ui/IconButton';
import { Row, Stack } from '../../../ui/Stack';
import { Title } from '../../../ui/Title';
import { showFailure } from '../../../ui/toast';
import { usePagedQuery } from '../../../useLocalQuery';
import { ReadOnlyNotice } from '../../subscription/ReadOnlyNotice';
import { useCanWrite } from '../../subscription/useAccess';
import type { Entry } from '../entries/entry';
import { listEntryPage } from '../entries/readEntries';
import type { KeyStatus } from '../keys/keyStatus';
import { PhraseNotice } from '../phrase/PhraseNotice';
import { rescueRecordings } from '../tidyVault';
import { useVault } from '../useVault';
import { EmptyList } from './EmptyList';
import { EntryRow } from './EntryRow';
import { TypeFilter } from './TypeFilter';

function useRescueOnShowing(): void {
  const vault = useVault();
  const { recorder } = useServices();
  useFocusEffect(
    useCallback(() => {
      rescueRecordings(vault, recorder).catch((error) =>
        showFailure(`A recording is waiting to be saved. ${explain(error)}`),
      );
    }, [vault, recorder]),
  );
}

export function EntryList({ needs }: Pick<KeyStatus, 'needs'>) {
  const vault = useVault();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const [type, setType] = useState<EntryType | null>(null);
  const entries = usePagedQuery<Entry>(['vaultPages', type], (_db, after) =>
    listEntryPage(vault, after, type),
  );
  useRescueOnShowing();

  const header = (
    <Stack gap={20}>
      <Row>
        <Stack fills>
          <Title text="Vault" hint="Only you can read this." />
        </Stack>
        {canWrite && (
          <IconButton
            isFilled
            icon={Plus}
            label="New entry"
            onPress={() => navigation.navigate('NewVaultEntry')}
          />
        )}
      </Row>
      <ReadOnlyNotice />
      <PhraseNotice needs={needs} />
      <TypeFilter chosen={type} onChoose={setType} />
    </Stack>
  );

  return (
    <PagedList
      query={entries}
      header={header}
      empty={<EmptyList type={type} />}
      renderRow={(entry, previous) => <EntryRow entry={entry} previous={previous} />}
    />
  );
}
