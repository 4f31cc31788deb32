import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { LessonAnswers } from '../../vault/lessonAnswers';
import { useKeyStatus } from '../../vault/useVault';

const REASONS = {
  phrase: 'Answers go in your Vault, which needs your recovery phrase on this phone.',
  firstSync: 'You can write here once this phone has caught up with your Vault.',
  readOnly: 'The app is read-only for now, so answers can’t be saved. Paper works as well.',
};

const PROGRESS = {
  untouched: 'Saves to your Vault as you go',
  saving: 'Saving to your Vault',
  saved: 'Saved in your Vault',
};

export function WhyReadOnly({ obstacle }: Pick<LessonAnswers, 'obstacle'>) {
  const navigation = useNavigation();
  return (
    <Stack gap={0} align="start">
      <Text variant="label" color="textMuted">
        {REASONS[obstacle ?? 'readOnly']}
      </Text>
      {obstacle === 'phrase' && (
        <Button
          label="Enter the phrase"
          icon={LockKeyhole}
          variant="link"
          onPress={() => navigation.navigate('EnterPhrase')}
        />
      )}
    </Stack>
  );
}

function SetUpOffer() {
  const navigation = useNavigation();
  if (useKeyStatus().data?.needs !== 'setup') return null;
  return (
    <Stack gap={0} align="start">
      <Text variant="caption" color="textMuted">
        It is only on this phone until your Vault has a recovery phrase.
      </Text>
      <Button
        label="Set up the phrase"
        variant="link"
        onPress={() => navigation.navigate('NewPhrase', { purpose: 'setUp' })}
      />
    </Stack>
  );
}

export function SaveStatus({ state, onRetry }: Pick<LessonAnswers, 'state'> & { onRetry(): void }) {
  if (state.status === 'failed') {
    return (
      <Stack gap={8} align="start">
        <Text variant="label" color="care" role="alert" aria-live="polite">
          {state.problem} Your words are still here.
        </Text>
        <Button label="Try saving again" variant="outlined" tone="care" onPress={onRetry} />
      </Stack>
    );
  }
  return (
    <Stack gap={8}>
      <Row gap={8}>
        <Icon icon={LockKeyhole} color="textMuted" size={16} />
        <Text variant="caption" color="textMuted">
          {PROGRESS[state.status]}
        </Text>
      </Row>
      {state.status !== 'untouched' && <SetUpOffer />}
    </Stack>
  );
}
