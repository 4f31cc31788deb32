import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect } from 'react';
import { useServices } from '../../services';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { UnreadState } from '../../ui/States';
import { useLocalQuery } from '../../useLocalQuery';
import { useNow } from '../../useNow';
import { useSettings } from '../../useSettings';
import { GuideHoldScreen } from '../crisis/GuideHoldScreen';
import type { ReplyWanted } from '../crisis/HelpScreen';
import { useGuideHold } from '../crisis/useGuideHold';
import { Paywall } from '../subscription/Paywall';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import { useAccess, useAccount } from '../subscription/useAccess';
import { Chat } from './chat/Chat';
import { readChat } from './chat/readChat';
import { useDraft } from './chat/useDraft';
import { useGuideChat } from './chat/useGuideChat';
import { CONSENT_WORDING } from './consentWording';
import { hasGoneIdle } from './conversationRules';
import { GuideConsent } from './GuideConsent';

/** What was said stays open to read and delete, whatever keeps the guide itself closed. */
function GuideRecords() {
  const navigation = useNavigation();
  return (
    <List>
      <ListRow
        icon={MessagesSquare}
        title="Past conversations"
        onPress={() => navigation.navigate('Conversations')}
      />
      <ListRow
        icon={Bookmark}
        title="What the guide remembers"
        onPress={() => navigation.navigate('GuideMemory')}
      />
    </List>
  );
}

export function GuideScreen({ route }: { route: { params?: { replyWanted: ReplyWanted } } }) {
  const { clock } = useServices();
  const now = useNow();
  const hold = useGuideHold();
  const stored = useLocalQuery(['chat'], (db) => readChat(db, clock.now()));
  const access = useAccess();
  const provider = useAccount().data?.guideProvider;
  const consent = useSettings().data?.guideConsent;
  // Both live above the gates, so that a draft or a reply on its way outlasts a pause.
  const draft = useDraft();
  const chat = useGuideChat();

  const { askForReply } = chat;
  const replyWanted = route.params?.replyWanted;
  useEffect(() => {
    if (replyWanted) askForReply(replyWanted.conversationId);
  }, [replyWanted, askForReply]);

  if (hold.kind === 'paused' || hold.kind === 'linesFirst') return <GuideHoldScreen hold={hold} />;
  if (hold.kind === 'unread' || !stored.isSuccess) {
    return (
      <Screen>
        <UnreadState query={hold.kind === 'unread' ? hold : stored} />
      </Screen>
    );
  }

  const { flaggedMessage, pausingMessage } = stored.data;
  const chatScreen = <Chat stored={stored.data} chat={chat} draft={draft} />;
  // Sending may be what finds a subscription or consent gone. The offer of a check-in stays.
  if (pausingMessage) return chatScreen;

  // Someone who has just written of risk, or come from a hard check-in, sees no price.
  const isJustAfterRisk = flaggedMessage && !hasGoneIdle(flaggedMessage.body.createdAt, now);
  if (access === 'unsubscribed' && !isJustAfterRisk && !hold.isJustAfterHardCheckIn) {
    return (
      <Paywall title="The guide needs a subscription.">
        <GuideRecords />
      </Paywall>
    );
  }
  if (access !== 'full' || provider === undefined) {
    return (
      <Screen title="The guide can’t answer right now.">
        <ReadOnlyNotice />
        <GuideRecords />
      </Screen>
    );
  }
  if (consent?.provider !== provider || consent.wording < CONSENT_WORDING) {
    return (
      <GuideConsent provider={provider}>
        <GuideRecords />
      </GuideConsent>
    );
  }
  return chatScreen;
}
