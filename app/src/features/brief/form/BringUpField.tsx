import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { RetryNotice } from '../../../ui/RetryNotice';
import { Section } from '../../../ui/Section';
import { Row, Stack } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import type { BringUp } from './useBringUp';

const LABEL = 'What I want to bring up';

export function BringUpField({ text, query, change, problem, retry }: BringUp) {
  const { dialogs } = useServices();
  if (text === undefined) return <UnreadState query={query} />;

  async function confirmClearing(): Promise<void> {
    const question = { title: 'Clear these words?', message: 'They can’t be brought back.' };
    if (await dialogs.confirm({ ...question, action: 'Clear', isDestructive: true })) change('');
  }

  return (
    <Section title={LABEL}>
      <Stack gap={0}>
        <TextField
          multiline
          hidesLabel
          label={LABEL}
          placeholder="Whatever is hard to say, or easy to forget."
          value={text}
          onChangeText={change}
        />
        <Row spreads>
          <Text variant="caption" color="textMuted">
            {problem ? 'Not saved yet.' : 'Kept on this phone until you clear it.'}
          </Text>
          <Button label="Clear" variant="link" disabled={text === ''} onPress={confirmClearing} />
        </Row>
        {problem && <RetryNotice message={problem} onRetry={retry} />}
      </Stack>
    </Section>
  );
}
