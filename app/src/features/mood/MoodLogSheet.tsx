import type { StaticScreenProps } from '@react-navigation/native';
import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { formatDay } from '../../dates';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { hideToast } from '../../ui/toast';
import { useAnnounceSave } from '../../useAnnounceSave';
import { useConfirmLeaving } from '../../useConfirmLeaving';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import { useCanWrite } from '../subscription/useAccess';
import { LinkedEntryButton } from './LinkedEntryButton';
import { draftOf, type MoodDraft, readDraft } from './moodDraft';
import { MoodFields } from './MoodFields';
import { deleteMoodEntry, editMoodEntry, type StoredMood } from './moodStorage';
import { MoodSummary } from './MoodSummary';
import { WhenFields } from './WhenFields';

export function MoodLogSheet({ route }: StaticScreenProps<{ entry: StoredMood }>) {
  const opened = route.params.entry;
  const { clock, dialogs, locale } = useServices();
  const { db } = useMember();
  const announceSave = useAnnounceSave();
  // Decided on opening, so that a subscription ending mid-sentence still lets this one save.
  const [canWrite] = useState(useCanWrite());
  const [firstDraft] = useState(() => draftOf(opened.body, locale.uses24HourClock));
  const [draft, setDraft] = useState(firstDraft);
  const leave = useConfirmLeaving(draft !== firstDraft);
  // The quick log's Undo would delete this mood from under the sheet.
  useEffect(hideToast, []);

  const remove = useMutation({
    async mutationFn() {
      const isSure = await dialogs.confirm({
        title: 'Delete this mood?',
        message: 'Its tags and note go with it.',
        action: 'Delete',
        isDestructive: true,
      });
      if (!isSure) return;
      await deleteMoodEntry(db, opened);
      leave();
    },
  });
  const save = useMutation({
    mutationFn: (body: MoodEntry) => editMoodEntry(db, opened, body),
    onSuccess() {
      leave();
      announceSave('Mood saved.');
    },
  });

  const change = (changes: Partial<MoodDraft>) =>
    setDraft((current) => ({ ...current, ...changes }));
  const { entry, timeProblem } = readDraft(draft, opened.body, clock.now(), locale.uses24HourClock);

  const deleteButton = (
    <Button label="Delete this mood" variant="link" tone="care" onPress={remove.mutate} />
  );

  if (!canWrite) {
    return (
      <Screen title="This mood" hint={formatDay(opened.body.localDate, 'EEEE d MMMM yyyy')}>
        <MoodSummary entry={opened.body} />
        <LinkedEntryButton entry={opened.body} />
        <ReadOnlyNotice />
        {deleteButton}
      </Screen>
    );
  }
  return (
    <Screen
      title="This mood"
      footer={
        <Button
          label="Save mood"
          disabled={!entry}
          isBusy={save.isPending}
          onPress={() => entry && save.mutate(entry)}
        />
      }
    >
      <MoodFields draft={draft} onChange={change} />
      <LinkedEntryButton entry={opened.body} />
      <WhenFields draft={draft} problem={timeProblem} onChange={change} />
      {deleteButton}
    </Screen>
  );
}
