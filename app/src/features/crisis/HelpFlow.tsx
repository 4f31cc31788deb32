import type { Tier } from '@self-care/domain/records/crisisCheck';
import { useMachine } from '@xstate/react';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Leaf from 'lucide-react-native/icons/leaf';
import { type ReactNode, useEffect, useState } from 'react';
import { List, ListRow } from '../../ui/List';
import { Text } from '../../ui/Text';
import { useToastPlace } from '../../ui/useToastPlace';
import { grounding } from '../moments/practices/grounding';
import { MomentPlayer } from '../moments/MomentPlayer';
import { Tier0, Tier1 } from './checkIn/CalmerTiers';
import { checkInMachine, type CheckInResult } from './checkIn/checkInMachine';
import { SafeQuestion, ThoughtsQuestion } from './checkIn/Questions';
import { Tier2 } from './checkIn/Tier2';
import { Tier3 } from './checkIn/Tier3';
import { ForSomeoneElse } from './ForSomeoneElse';
import { HelpPage } from './HelpPage';
import { AbuseLines } from './lines/Numbers';
import { RegionList } from './lines/RegionList';
import { RegionRow } from './lines/RegionRow';

type Props = {
  onClose(): void;
  followsHighRisk?: boolean;
  /** The tier of an earlier check-in in the same conversation. */
  earlierTier?: Tier;
  /** Left out where there is nowhere to store a result. */
  onResult?(result: CheckInResult): void;
  onNothingChanged?(): void;
  /** Left out where the guide could not answer. */
  onOpenGuide?(): void;
  onRegionChosen?(regionCode: string): void;
  /** Rows about the member’s own contacts and plan. */
  children?: ReactNode;
};

/** All of help. It needs no navigator, member, database or network, so any screen can show it. */
export function HelpFlow({
  onClose,
  followsHighRisk = false,
  earlierTier,
  onResult,
  onNothingChanged,
  onOpenGuide,
  onRegionChosen,
  children,
}: Props) {
  const [aside, setAside] = useState<'grounding' | 'region' | 'someoneElse' | null>(null);
  const [checkIn, send] = useMachine(
    checkInMachine.provide({
      actions: {
        record: ({ context: { answers, tier, hasAcknowledgedLines } }) =>
          onResult?.({ answers, tier, hasAcknowledgedLines }),
        returnToGuide: () => onNothingChanged?.(),
      },
    }),
  );
  useEffect(() => {
    if (followsHighRisk) send({ type: 'highRiskFound' });
  }, [followsHighRisk, send]);
  useToastPlace('later');

  const { value: step, context } = checkIn;
  const ground = () => setAside('grounding');
  const leaveAside = () => setAside(null);
  const stepBack = checkIn.can({ type: 'back' }) ? () => send({ type: 'back' }) : undefined;

  function finishChoosingRegion(regionCode: string): void {
    onRegionChosen?.(regionCode);
    leaveAside();
  }

  if (aside) {
    return (
      <HelpPage key={aside} onBack={leaveAside} onClose={onClose}>
        {aside === 'region' && <RegionList onChosen={finishChoosingRegion} />}
        {aside === 'someoneElse' && <ForSomeoneElse />}
        {aside === 'grounding' && (
          <MomentPlayer moment={grounding.hereWhereYouAre} onFinish={leaveAside} />
        )}
      </HelpPage>
    );
  }

  return (
    // The key starts each step at the top, however far the last one was scrolled.
    <HelpPage key={step} onBack={stepBack} onClose={onClose}>
      {step === 'askingIfSafe' && <SafeQuestion earlierTier={earlierTier} send={send} />}
      {step === 'askingAboutThoughts' && <ThoughtsQuestion send={send} />}
      {step === 'tier0' && <Tier0 onClose={onClose} />}
      {step === 'tier1' && <Tier1 onGround={ground} onOpenGuide={onOpenGuide} />}
      {step === 'tier2' && (
        <Tier2
          hasAcknowledged={context.hasAcknowledgedLines}
          onAcknowledge={() => send({ type: 'acknowledgeLines' })}
          onOpenGuide={onOpenGuide}
        />
      )}
      {step === 'tier3' && <Tier3 />}
      <List>
        {step !== 'tier1' && (
          <ListRow
            icon={Leaf}
            title="Ground yourself"
            detail="Two minutes, right here"
            onPress={ground}
          />
        )}
        {(step === 'askingIfSafe' || step === 'tier0') && (
          <ListRow
            icon={HandHeart}
            title="I’m worried about someone else"
            onPress={() => setAside('someoneElse')}
          />
        )}
        {step !== 'askingAboutThoughts' && step !== 'tier3' && children}
        <RegionRow onPress={() => setAside('region')} />
      </List>
      {step === 'tier3' && onResult && (
        <Text color="textMuted" align="center">
          The guide is paused for 30 minutes.
        </Text>
      )}
      <AbuseLines />
    </HelpPage>
  );
}
