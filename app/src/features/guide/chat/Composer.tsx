import { useNavigation } from '@react-navigation/native';
import { MAX_MESSAGE_LENGTH, message } from '@self-care/domain/records/message';
import { screenForRisk } from '@self-care/domain/safety/screenForRisk';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { TextField } from '../../../ui/TextField';
import { radius } from '../../../ui/tokens';
import { useIsOnline } from '../../../useIsOnline';
import type { GuideChat } from './useGuideChat';

const TYPING_PAUSE_MS = 600;

export type Draft = { text: string; setText(text: string): void };

/** A draft that cannot be sent never meets the screen that sending runs, so it is screened here. */
function UnsentRiskOffer({ text, isStuck }: { text: string; isStuck: boolean }) {
  const navigation = useNavigation();
  const [offer, setOffer] = useState<'notMade' | 'open' | 'answered'>('notMade');

  useEffect(() => {
    if (!isStuck || offer !== 'notMade') return;
    const timer = setTimeout(() => {
      if (screenForRisk(text) !== 'none') setOffer('open');
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, isStuck, offer]);

  function openHelp(): void {
    setOffer('answered');
    Keyboard.dismiss();
    navigation.navigate('Help');
  }

  if (offer !== 'open') return null;
  return (
    <Notice
      icon={LifeBuoy}
      message="That sounds like a lot to hold. A person can talk with you now."
    >
      <Button label="Show me who to call" variant="link" tone="care" onPress={openHelp} />
      <Button label="Not now" variant="link" onPress={() => setOffer('answered')} />
    </Notice>
  );
}

export function Composer({ chat, draft }: { chat: GuideChat; draft: Draft }) {
  const isOnline = useIsOnline();
  const text = draft.text.trim();
  const canSend = isOnline && !chat.isBusy && message.shape.text.safeParse(text).success;

  return (
    <>
      {/* Emptying the draft unmounts the offer, which is what makes it once a draft. */}
      {text !== '' && <UnsentRiskOffer text={text} isStuck={!canSend} />}
      {!isOnline && <Notice icon={WifiOff} message="Guide needs a connection." />}
      <TextField
        label="Message"
        hidesLabel
        placeholder="What’s on your mind?"
        multiline
        limit={MAX_MESSAGE_LENGTH}
        value={draft.text}
        onChangeText={draft.setText}
        style={styles.field}
        action={
          <IconButton
            icon={ArrowUp}
            label="Send"
            isFilled
            disabled={!canSend}
            onPress={() => chat.send(text, () => draft.setText(''))}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 48, maxHeight: 140, borderRadius: radius.card },
});
