import { MAX_MESSAGE_LENGTH, message } from '@self-care/domain/records/message';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { TextField } from '../../../ui/TextField';
import { radius } from '../../../ui/tokens';
import { useIsOnline } from '../../../useIsOnline';
import { FooterNotices } from './FooterNotices';
import { UnsentRiskOffer } from './UnsentRiskOffer';
import type { Draft } from './useDraft';
import type { GuideChat } from './useGuideChat';

export function Composer({ chat, draft }: { chat: GuideChat; draft: Draft }) {
  const isOnline = useIsOnline();
  const text = draft.text.trim();
  const canSend = isOnline && !chat.isBusy && message.shape.text.safeParse(text).success;

  return (
    <>
      <FooterNotices>
        {/* Emptying the draft unmounts the offer, which is what makes it once a draft. */}
        {text !== '' && <UnsentRiskOffer text={text} isStuck={!canSend} />}
      </FooterNotices>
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
