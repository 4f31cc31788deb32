import type { StaticScreenProps } from '@react-navigation/native';
import { type SafetyContact, safetyContact } from '@self-care/domain/records/safetyContact';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { type Opened, unsaved } from '../../db/writeRecords';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useConfirmLeaving } from '../../useConfirmLeaving';
import { deleteSafetyContact, saveSafetyContact, type StoredContact } from './contactStorage';
import { tidyPhoneNumber } from './tidyPhoneNumber';

export function SafetyContactScreen({ route }: StaticScreenProps<{ contact?: StoredContact }>) {
  const { contact } = route.params;
  const { random, dialogs } = useServices();
  const { db } = useMember();
  const original = contact?.body ?? { name: '', phone: '' };
  const [name, setName] = useState(original.name);
  const [phone, setPhone] = useState(original.phone);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const leave = useConfirmLeaving(name !== original.name || phone !== original.phone);

  const save = useMutation({
    mutationFn: (body: SafetyContact) =>
      saveSafetyContact(db, contact ?? unsaved(random.id()), body),
    onSuccess: leave,
  });
  const remove = useMutation({
    mutationFn: (opened: Opened) => deleteSafetyContact(db, opened),
    onSuccess: leave,
  });

  const parsed = safetyContact.safeParse({ name: name.trim(), phone: tidyPhoneNumber(phone) });
  const errors = hasTriedSaving && parsed.error ? z.flattenError(parsed.error).fieldErrors : {};

  function trySaving(): void {
    setHasTriedSaving(true);
    if (parsed.success) save.mutate(parsed.data);
  }

  async function confirmRemoving(opened: Opened): Promise<void> {
    const isSure = await dialogs.confirm({
      title: 'Remove this contact?',
      message: 'They will no longer appear on the help screen.',
      action: 'Remove',
      isDestructive: true,
    });
    if (isSure) remove.mutate(opened);
  }

  return (
    <Screen
      title={contact ? 'Edit contact' : 'New contact'}
      footer={<Button label="Save contact" isBusy={save.isPending} onPress={trySaving} />}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        error={errors.name?.[0]}
      />
      <TextField
        label="Phone number"
        value={phone}
        onChangeText={setPhone}
        inputMode="tel"
        error={errors.phone?.[0]}
      />
      {contact && (
        <Button
          label="Remove contact"
          variant="link"
          tone="care"
          onPress={() => confirmRemoving(contact)}
        />
      )}
    </Screen>
  );
}
