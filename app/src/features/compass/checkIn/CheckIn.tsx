import { useNavigation } from '@react-navigation/native';
import type { Ring } from '@self-care/domain/records/compassSnapshot';
import { countCharacters } from '@self-care/domain/text';
import { useMutation } from '@tanstack/react-query';
import type { Dispatch, SetStateAction } from 'react';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { Bullseye } from '../bullseye/Bullseye';
import { CompassFrame } from '../CompassFrame';
import type { Compass } from '../readCompass';
import type { PlacedValue } from '../rings';
import { saveCheckIn } from '../snapshotStorage';
import { type Draft, MAX_NOTE_LENGTH, placeValues } from './draft';
import { RingStepper } from './RingStepper';

type Props = {
  compass: Compass;
  draft: Draft;
  setDraft: Dispatch<SetStateAction<Draft>>;
  onSaved(): void;
};

export function CheckIn({ compass, draft, setDraft, onSaved }: Props) {
  const { clock, haptics } = useServices();
  const { db } = useMember();
  const navigation = useNavigation();
  const placed = placeValues(compass, draft);

  const save = useMutation({
    // One begun on Sunday night is about that week, even if it is saved after midnight.
    mutationFn: () => saveCheckIn(db, placed, draft.note, draft.begunAt ?? clock.now()),
    onSuccess(weekStart) {
      haptics.tap();
      onSaved();
      navigation.navigate('SmallStep', { weekStart, placed });
    },
  });

  function change({ rings, note }: Partial<Draft>): void {
    const now = clock.now();
    setDraft((current) => ({
      rings: { ...current.rings, ...rings },
      note: note ?? current.note,
      begunAt: current.begunAt ?? now,
    }));
  }

  function move({ valueId }: PlacedValue, ring: Ring): void {
    haptics.tap();
    change({ rings: { [valueId]: ring } });
  }

  return (
    <CompassFrame
      title="How close did this week feel?"
      hint="Drag each dot, in or out."

      footer={
        <Button
          label="Save this week"
          disabled={countCharacters(draft.note) > MAX_NOTE_LENGTH}
          isBusy={save.isPending}
          onPress={save.mutate}
        />
      }
    >
      <Bullseye placed={placed} earlier={compass.latest?.placed ?? []} onMove={move} />
      <Text color="textMuted">
        The centre means living it fully. These buttons move the dots too.
      </Text>
      <Stack gap={0}>
        {placed.map((value) => (
          <RingStepper key={value.valueId} value={value} onMove={move} />
        ))}
      </Stack>
      <TextField
        label="A note on this week"
        placeholder="What helped, or got in the way?"
        multiline
        limit={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={(note) => change({ note })}
      />
    </CompassFrame>
  );
}
