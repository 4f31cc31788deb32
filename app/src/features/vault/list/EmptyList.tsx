import { useNavigation } from '@react-navigation/native';
import type { EntryType } from '@self-care/domain/vault/entryContent';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/States';
import { useCanWrite } from '../../subscription/useAccess';
import { KINDS } from '../kinds';

const TITLES = {
  journal: 'No journal entries yet',
  letter: 'No letters yet',
  voice: 'No voice memos yet',
  photo: 'No photos yet',
};

export function EmptyList({ type }: { type: EntryType | null }) {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const { icon, invitation } = KINDS[type ?? 'journal'];

  return (
    <EmptyState icon={icon} title={type ? TITLES[type] : 'A clean first page'} message={invitation}>
      {canWrite && (
        <Button
          label="Start an entry"
          variant="outlined"
          onPress={() => navigation.navigate('NewVaultEntry')}
        />
      )}
    </EmptyState>
  );
}
