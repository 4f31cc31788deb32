import type { StaticScreenProps } from '@react-navigation/native';
import { memoryNote } from '@self-care/domain/api/guide';
import { MAX_MEMORY_LENGTH } from '@self-care/domain/records/memoryItem';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useConfirmLeaving } from '../../useConfirmLeaving';
import { KIND_NAMES } from './memoryKinds';
import { addMemoryItems, editMemoryItem, type StoredMemory } from './memoryStorage';

export function MemoryItemScreen({ route }: StaticScreenProps<{ item?: StoredMemory }>) {
  const { item } = route.params;
  const { clock, random } = useServices();
  const { db } = useMember();
  const original = item?.body ?? ({ kind: 'helps', text: '' } as const);
  const [kind, setKind] = useState(original.kind);
  const [text, setText] = useState(original.text);
  const leave = useConfirmLeaving(text !== original.text || kind !== original.kind);
  const note = { kind, text: text.trim() };

  const save = useMutation({
    mutationFn: () =>
      item
        ? editMemoryItem(db, item, note, clock.now())
        : addMemoryItems(db, [note], clock.now(), random.id),
    onSuccess: leave,
  });

  return (
    <Screen
      title="Something to remember"
      footer={
        <Button
          label="Save to memory"
          disabled={!memoryNote.safeParse(note).success}
          isBusy={save.isPending}
          onPress={save.mutate}
        />
      }
    >
      <TextField
        label="What should the guide know?"
        multiline
        limit={MAX_MEMORY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <Row gap={8} wraps role="radiogroup" aria-label="Kind">
        {memoryNote.shape.kind.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={KIND_NAMES[option]}
            isChosen={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </Row>
    </Screen>
  );
}
