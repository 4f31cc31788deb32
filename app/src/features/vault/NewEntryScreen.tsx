import type { EntryType } from '@self-care/domain/vault/entryContent';
import { useState } from 'react';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Rings } from '../../ui/Rings';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import { useCanWrite } from '../subscription/useAccess';
import { NewWriting } from './editor/NewWriting';
import { ENTRY_TYPES, KINDS } from './kinds';
import { NewPhotos } from './photos/NewPhotos';
import { EntryReader } from './reader/EntryScreen';
import { useIsNarrow } from './useIsNarrow';
import { NewMemo } from './voice/NewMemo';

function KindCard({ type, onPress }: { type: EntryType; onPress(): void }) {
  const { icon, name, invitation } = KINDS[type];
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress}>
      <Row gap={16}>
        {!isNarrow && (
          <Rings size={64}>
            <Icon icon={icon} color="primary" size={20} />
          </Rings>
        )}
        <Stack gap={4} fills>
          <Text variant="heading">{name}</Text>
          <Text color="textMuted">{invitation}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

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
      <Stack gap={12}>
        {canWrite &&
          ENTRY_TYPES.map((each) => (
            <KindCard key={each} type={each} onPress={() => setType(each)} />
          ))}
      </Stack>
    </Screen>
  );
}
