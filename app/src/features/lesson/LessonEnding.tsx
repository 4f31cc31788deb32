import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { formatDay } from '../../dates';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { SyncBadge } from '../../SyncBadge';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { UnreadState } from '../../ui/States';
import { useLeave } from '../../ui/useLeave';
import { useAnnounceSave } from '../../useAnnounceSave';
import { useLocalQuery } from '../../useLocalQuery';
import { completeLesson, findProgress, type LessonFacts } from '../journey/progressStorage';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';

export function LessonEnding({ facts, canWrite }: { facts: LessonFacts; canWrite: boolean }) {
  const { clock } = useServices();
  const { db } = useMember();
  const leave = useLeave();
  const announceSave = useAnnounceSave();
  const progress = useLocalQuery(['progress', facts.lessonId], (reader) =>
    findProgress(reader, facts.lessonId),
  );
  const complete = useMutation({
    mutationFn: () => completeLesson(db, facts, clock.now()),
    onSuccess() {
      announceSave('Lesson finished.');
      leave();
    },
  });

  if (progress.data === undefined) return <UnreadState query={progress} />;
  if (progress.data?.body.completed) {
    const day = formatDay(progress.data.body.completed.localDate, 'd MMMM yyyy');
    return (
      <Stack>
        <Notice icon={Check} message={`You finished this lesson on ${day}.`} />
        <SyncBadge record={progress.data} />
      </Stack>
    );
  }
  if (!canWrite) return <ReadOnlyNotice />;
  return (
    <Button
      label="Mark complete"
      icon={Check}
      isBusy={complete.isPending}
      onPress={complete.mutate}
    />
  );
}
