import type { StaticScreenProps } from '@react-navigation/native';
import { MAX_PLAN_ITEM_LENGTH, safetyPlanItem } from '@self-care/domain/records/safetyPlanItem';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Opened, unsaved } from '../../db/writeRecords';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useConfirmLeaving } from '../../useConfirmLeaving';
import type { PlanPart } from './planParts';
import { deletePlanItem, savePlanItem, type StoredPlanItem } from './planStorage';

export function SafetyPlanItemScreen({
  route,
}: StaticScreenProps<{ part: PlanPart; item?: StoredPlanItem }>) {
  const { part, item } = route.params;
  const { clock, random, dialogs } = useServices();
  const { db } = useMember();
  const original = item?.body.text ?? '';
  const [text, setText] = useState(original);
  const leave = useConfirmLeaving(text !== original);

  const save = useMutation({
    mutationFn: () =>
      savePlanItem(db, item ?? unsaved(random.id()), {
        part: part.id,
        text: text.trim(),
        createdAt: item?.body.createdAt ?? clock.now().toISOString(),
      }),
    onSuccess: leave,
  });
  const remove = useMutation({
    mutationFn: (opened: Opened) => deletePlanItem(db, opened),
    onSuccess: leave,
  });
  const canSave = safetyPlanItem.shape.text.safeParse(text.trim()).success;

  async function confirmRemoving(opened: Opened): Promise<void> {
    const isSure = await dialogs.confirm({
      title: 'Remove this line?',
      message: 'The rest of your plan stays.',
      action: 'Remove',
      isDestructive: true,
    });
    if (isSure) remove.mutate(opened);
  }

  return (
    <Screen
      title={part.title}
      hint={part.question}
      footer={
        <Button
          label="Save to my plan"
          disabled={!canSave}
          isBusy={save.isPending}
          onPress={save.mutate}
        />
      }
    >
      <TextField
        label="In your own words"
        placeholder={`For example: ${part.example}`}
        multiline
        limit={MAX_PLAN_ITEM_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {item && (
        <Button
          label="Remove this line"
          variant="link"
          tone="care"
          onPress={() => confirmRemoving(item)}
        />
      )}
    </Screen>
  );
}
