import type { EntryContent } from '@self-care/domain/vault/entryContent';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ScrollView, StyleSheet, TextInput } from 'react-native';
import { TOO_LARGE_TO_SYNC } from '../../../db/writeRecords';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { RetryNotice } from '../../../ui/RetryNotice';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { LargestScaleContext, Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { GUTTER, LARGEST_OVERLAY_SCALE, MIN_TARGET, typeStyles } from '../../../ui/tokens';
import { useLeave } from '../../../ui/useLeave';
import type { EntrySlot } from '../entries/entry';
import { KindLabel } from '../KindLabel';
import { useAnnounceKept } from '../useAnnounceKept';
import { TextEditor } from './TextEditor';
import { useEntryDraft } from './useEntryDraft';

const SAVE_WORDS = { untouched: '', saving: 'Saving…', saved: 'Saved', failed: 'Not saved' };
const PROMPTS = {
  journal: { title: 'Title', text: 'What’s on your mind?' },
  letter: { title: 'Who is it to?', text: 'Say it just as it is. They will never read this.' },
  voice: { title: 'Title', text: 'A few words, to help you find this later.' },
  photo: { title: 'Title', text: 'What would you like to remember?' },
};

type Props = { slot: EntrySlot; content: EntryContent; isNew?: boolean };

export function EntryEditor({ slot, content, isNew }: Props) {
  const colors = useColors();
  const leave = useLeave();
  const announceKept = useAnnounceKept();
  const { draft, change, state, flush, isTooLarge } = useEntryDraft(slot, content);
  const prompts = PROMPTS[draft.type];

  async function finish(): Promise<void> {
    if (!(await flush())) return;
    leave();
    if (state.status !== 'untouched') announceKept();
  }

  return (
    <Screen isBare>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.top}
        contentContainerStyle={styles.topContent}
      >
        <Row>
          <Row fills wraps style={styles.labels}>
            <KindLabel content={draft} />
            <Text variant="caption" color={state.problem ? 'care' : 'textMuted'}>
              {SAVE_WORDS[state.status]}
            </Text>
          </Row>
          <Button label="Done" variant="link" onPress={finish} />
        </Row>
        <LargestScaleContext value={LARGEST_OVERLAY_SCALE}>
          {state.problem && (
            <RetryNotice message={`${state.problem} Your words are still here.`} onRetry={flush} />
          )}
          {isTooLarge && <Notice icon={Smartphone} message={TOO_LARGE_TO_SYNC} />}
        </LargestScaleContext>
        <TextInput
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          aria-label={prompts.title}
          placeholder={prompts.title}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={1.6}
          value={draft.title}
          onChangeText={(title) => change({ title })}
          style={[styles.title, { color: colors.text }]}
        />
      </ScrollView>
      <TextEditor
        text={draft.text}
        placeholder={prompts.text}
        autoFocus={isNew}
        onChange={(text) => change({ text })}
      />
    </Screen>
  );
}

const { fontFamily, fontSize } = typeStyles.title;

const styles = StyleSheet.create({
  // With large text and the keyboard up, this scrolls, so that the text keeps some room.
  top: { flexGrow: 0, maxHeight: '55%' },
  topContent: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: 8 },
  labels: { rowGap: 0 },
  title: { fontFamily, fontSize, minHeight: MIN_TARGET, paddingHorizontal: 0, paddingVertical: 8 },
});
