import type { RichText } from '@self-care/domain/vault/richText';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../../services';
import { RetryNotice } from '../../../ui/RetryNotice';
import { useColors } from '../../../ui/theme';
import { GUTTER } from '../../../ui/tokens';
import { RichTextView } from '../reader/RichTextView';

const SLOW_START_MS = 3000;
const PROBLEMS = {
  slow: 'The editor is slow to open. Nothing has been lost.',
  failed: 'The editor didn’t open, so this is read-only for now. Nothing has been lost.',
};

type Props = {
  text: RichText;
  placeholder: string;
  autoFocus?: boolean;
  onChange(text: RichText): void;
};

/** Until the editor is ready, the text shows read-only in its place. */
function Attempt({ text, onRetry, ...editor }: Props & { onRetry(): void }) {
  const { RichEditor } = useServices();
  const { background } = useColors();
  const [status, setStatus] = useState<'starting' | 'slow' | 'failed' | 'ready'>('starting');

  useEffect(() => {
    if (status !== 'starting') return;
    const timer = setTimeout(() => setStatus('slow'), SLOW_START_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <View style={styles.fill}>
      <RichEditor
        {...editor}
        label="Your words"
        initialDocument={text}
        onReady={() => setStatus('ready')}
        onFail={() => setStatus('failed')}
      />
      {status !== 'ready' && (
        <ScrollView
          style={[StyleSheet.absoluteFill, { backgroundColor: background }]}
          contentContainerStyle={styles.readOnly}
        >
          {status !== 'starting' && <RetryNotice message={PROBLEMS[status]} onRetry={onRetry} />}
          <RichTextView text={text} />
        </ScrollView>
      )}
    </View>
  );
}

export function TextEditor(props: Props) {
  const [attempt, setAttempt] = useState(1);
  return <Attempt {...props} key={attempt} onRetry={() => setAttempt(attempt + 1)} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readOnly: { gap: 16, paddingHorizontal: GUTTER, paddingBottom: 32 },
});
