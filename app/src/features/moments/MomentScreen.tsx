import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useMember } from '../../member';
import { explain } from '../../memberError';
import { useServices } from '../../services';
import { RetryNotice } from '../../ui/RetryNotice';
import { Screen } from '../../ui/Screen';
import { LoadingState } from '../../ui/States';
import { hideToast } from '../../ui/toast';
import { useLocalQuery } from '../../useLocalQuery';
import { useCanWrite } from '../subscription/useAccess';
import { ClosedMoment } from './ClosedMoment';
import { canPlay, type Moment } from './moment';
import { MomentPlayer } from './MomentPlayer';
import { logCompletion, prefersOwnPace } from './momentStorage';

function MembersPlayer({ moment }: { moment: Moment }) {
  const { clock, haptics, random } = useServices();
  const { db } = useMember();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const ownPace = useLocalQuery(['prefersOwnPace'], prefersOwnPace.read);
  // A toast would sit on top of the controls.
  useEffect(hideToast, []);

  const log = useMutation({
    mutationFn: () => logCompletion(db, random.id(), moment.id, clock.now()),
    onSuccess: haptics.tap,
    // The notice below says so, since a toast would leave no way to try again.
    onError: () => undefined,
  });
  const keepPace = useMutation({
    mutationFn: (isOwn: boolean) => db.transaction((tx) => prefersOwnPace.write(tx, isOwn)),
  });

  // Not `isPending`: a failed read is pending again after any save, which would restart the practice.
  if (!ownPace.isFetched) return <LoadingState />;
  return (
    <>
      {log.isError && <RetryNotice message={explain(log.error)} onRetry={log.mutate} />}
      <MomentPlayer
        moment={moment}
        startsSelfPaced={ownPace.data === true}
        isCovered={!isFocused}
        onPaceChange={keepPace.mutate}
        onComplete={log.mutate}
        onFinish={navigation.goBack}
      />
    </>
  );
}

export function MomentScreen({ route }: StaticScreenProps<{ moment: Moment }>) {
  const { moment } = route.params;
  const isPlayable = canPlay(moment, useCanWrite());
  // A practice that has begun is never cut short by a subscription ending.
  const [wasPlayable] = useState(isPlayable);

  if (!isPlayable && !wasPlayable) return <ClosedMoment moment={moment} />;
  return (
    <Screen>
      <MembersPlayer key={moment.id} moment={moment} />
    </Screen>
  );
}
