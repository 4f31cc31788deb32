import type { Concern } from '@self-care/domain/concerns';
import { useMutation } from '@tanstack/react-query';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useLeave } from '../../ui/useLeave';
import { useAnnounceSave } from '../../useAnnounceSave';
import { useSettings } from '../../useSettings';
import { ConcernPicker } from './ConcernPicker';
import { changeConcerns } from './plan/planStorage';

export function ConcernsScreen() {
  const { clock } = useServices();
  const { db } = useMember();
  const leave = useLeave();
  const announceSave = useAnnounceSave();
  const saved = useSettings().data?.concerns ?? [];
  const [chosen, setChosen] = useState<Concern[]>(saved);

  const replan = useMutation({
    mutationFn: () => changeConcerns(db, chosen, clock.now()),
    onSuccess() {
      announceSave('Your path has been redrawn.');
      leave();
    },
  });

  return (
    <Screen
      title="What’s weighing on you now?"
      hint="Choose up to three, or none. Your path starts with the one you choose first."
      footer={
        <Button
          label="Redraw my path"
          disabled={chosen.join() === saved.join()}
          isBusy={replan.isPending}
          onPress={replan.mutate}
        />
      }
    >
      <ConcernPicker chosen={chosen} onChange={setChosen} />
      <Notice
        icon={Footprints}
        message="Every step you have finished stays. Only what lies ahead changes."
      />
    </Screen>
  );
}
