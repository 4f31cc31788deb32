import { localStampOf } from '@self-care/domain/localTime';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useOptionalMember } from '../../member';
import { useServices } from '../../services';
import type { CheckInResult } from './checkIn/checkInMachine';
import { saveCrisisCheck } from './crisisStorage';

type SaveResult = (result: CheckInResult) => void;

/** Gives nothing while signed out, when a check-in is not stored. */
export function useSaveCheckIn(conversationId: string | null): SaveResult | undefined {
  const { clock, random } = useServices();
  const member = useOptionalMember();
  const [id] = useState(random.id);
  const [startedAt] = useState(clock.now);

  const record = useMutation({
    async mutationFn(result: CheckInResult) {
      if (!member) return;
      const now = clock.now();
      await saveCrisisCheck(member.db, id, {
        ...result,
        ...localStampOf(now),
        startedAt: startedAt.toISOString(),
        finishedAt: now.toISOString(),
        trigger: conversationId === null ? 'manual' : 'chat',
        conversationId,
        isFollowedUp: false,
      });
    },
  });

  return member ? record.mutate : undefined;
}
