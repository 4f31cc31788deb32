import type { MemoryNote } from '@self-care/domain/api/guide';
import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { useLocalQuery } from '../../useLocalQuery';
import { useSettings } from '../../useSettings';
import { useCanWrite } from '../subscription/useAccess';
import { addMemoryItems, listMemoryItems } from './memoryStorage';

/** Hands something to the guide's memory in one tap. It hides once the guide knows. */
export function TellGuideButton({ label, notes }: { label: string; notes: MemoryNote[] }) {
  const { clock, random } = useServices();
  const { db } = useMember();
  const canWrite = useCanWrite();
  const usesGuide = Boolean(useSettings().data?.guideConsent);
  const memory = useLocalQuery(['memoryItems'], listMemoryItems).data;

  const tell = useMutation({
    mutationFn: () => addMemoryItems(db, notes, clock.now(), random.id),
    onSuccess: () => showToast('The guide will remember that.'),
  });

  if (!canWrite || !usesGuide || !memory) return null;
  const isKnown = notes.every((note) => memory.some(({ body }) => body.text === note.text));
  return isKnown ? null : (
    <Button label={label} icon={Bookmark} variant="link" onPress={tell.mutate} />
  );
}
