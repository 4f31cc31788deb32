import { StackActions, useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useOptionalMember } from '../../member';
import { useServices } from '../../services';
import { ListRow } from '../../ui/List';
import { useGateQuery } from '../../useLocalQuery';
import { findLatestCheckOf } from './crisisStorage';
import { HelpFlow } from './HelpFlow';
import { useSaveCheckIn } from './useSaveCheckIn';
import { useGuideHold } from './useGuideHold';

export type ChatTrigger = { conversationId: string | null; isHighRisk: boolean };

/** Asks the Guide tab to answer the message that a check-in interrupted. */
export type ReplyWanted = { conversationId: string };

type Props = { chat?: ChatTrigger; isGuideReachable: boolean };

export function HelpScreen({ chat, isGuideReachable }: Props) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const member = useOptionalMember();
  const hold = useGuideHold();
  const conversationId = chat?.conversationId ?? null;
  const saveResult = useSaveCheckIn(conversationId);
  const earlier = useGateQuery(['latestCheck', conversationId], (db) =>
    findLatestCheckOf(db, conversationId, clock.now()),
  );

  function openGuide(params?: { replyWanted: ReplyWanted }): void {
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Guide', params }));
  }

  function returnToChat(): void {
    // After a possible risk, the reply is already there, waiting behind the offer.
    const needsReply = chat?.isHighRisk && conversationId !== null;
    openGuide(needsReply ? { replyWanted: { conversationId } } : undefined);
  }

  return (
    <HelpFlow
      followsHighRisk={chat?.isHighRisk}
      earlierTier={earlier.data?.body.tier}
      onResult={saveResult}
      onNothingChanged={returnToChat}
      onOpenGuide={isGuideReachable && hold.kind !== 'paused' ? openGuide : undefined}
      onClose={navigation.goBack}
    >
      {member && (
        <>
          <ListRow
            icon={UsersRound}
            title="Safety contacts"
            onPress={() => navigation.navigate('SafetyContacts')}
          />
          <ListRow
            icon={ListChecks}
            title="Safety plan"
            onPress={() => navigation.navigate('SafetyPlan')}
          />
        </>
      )}
    </HelpFlow>
  );
}
