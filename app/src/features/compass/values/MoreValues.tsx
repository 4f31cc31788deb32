import { MAX_VALUE_LENGTH, MAX_VALUES } from '@self-care/domain/records/value';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { AddOwnField } from '../../../ui/AddOwnField';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { Row } from '../../../ui/Stack';
import { useAnnounceSave } from '../../../useAnnounceSave';
import { useConfirmLeaving } from '../../../useConfirmLeaving';
import { addValue } from '../valueStorage';
import { COMMON_VALUES } from './commonValues';
import { findByLabel, type Value } from './mergeRepeats';

function AddButtons({ labels, onAdd }: { labels: string[]; onAdd(label: string): void }) {
  return (
    <Row gap={8} wraps>
      {labels.map((label) => (
        <Button
          key={label}
          label={label}
          fullName={`Add: ${label}`}
          icon={Plus}
          variant="outlined"
          onPress={() => onAdd(label)}
        />
      ))}
    </Row>
  );
}

export function MoreValues({ values }: { values: Value[] }) {
  const { random } = useServices();
  const { db } = useMember();
  const announceSave = useAnnounceSave();
  const [typed, setTyped] = useState('');
  useConfirmLeaving(typed.trim() !== '');

  const add = useMutation({
    mutationFn: (label: string) => addValue(db, random.id(), label),
    onSuccess: () => announceSave('Added to your Compass.'),
  });

  const isFull = values.filter(({ body }) => !body.archived).length >= MAX_VALUES;
  const setAside = values.filter(({ body }) => body.archived).map(({ body }) => body.label);
  const untried = COMMON_VALUES.filter((label) => !findByLabel(values, label));

  return (
    <>
      {setAside.length > 0 && (
        <Section title="Set aside" hint="Bring one back whenever you like.">
          <AddButtons labels={setAside} onAdd={add.mutate} />
        </Section>
      )}
      <Section
        title="Add a value"
        hint={isFull ? 'Your Compass is full. Setting values aside makes room.' : undefined}
      >
        <AddOwnField
          label="A value of your own"
          limit={MAX_VALUE_LENGTH}
          value={typed}
          onChangeText={setTyped}
          // The field empties itself, so a refused value is put back.
          onAdd={(label) => add.mutate(label, { onError: () => setTyped(label) })}
        />
        <AddButtons labels={untried} onAdd={add.mutate} />
      </Section>
    </>
  );
}
