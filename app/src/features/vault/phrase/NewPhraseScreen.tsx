import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAnnounceSave } from '../../../useAnnounceSave';
import { useConfirmLeaving } from '../../../useConfirmLeaving';
import { adoptPhrase } from '../keys/recovery';
import { createPhrase } from '../keys/recoveryPhrase';
import { useVault } from '../useVault';
import { ConfirmPhrase } from './ConfirmPhrase';
import { type Purpose, PURPOSES } from './purposes';
import { ShowPhrase } from './ShowPhrase';

const UNCONFIRMED = {
  title: 'Leave before confirming?',
  message: 'These twelve words won’t open your Vault, even if you have written them down.',
};

/** The phrase lives in this screen's memory alone, and nothing changes until it is confirmed. */
export function NewPhraseScreen({ route }: StaticScreenProps<{ purpose: Purpose }>) {
  const { purpose } = route.params;
  const { title, paragraphs, action, done } = PURPOSES[purpose];
  const { biometrics, random } = useServices();
  const vault = useVault();
  const announceSave = useAnnounceSave();
  const [phrase] = useState(() => createPhrase(random));
  const [step, setStep] = useState<'explain' | 'show' | 'confirm'>('explain');
  const leave = useConfirmLeaving(step !== 'explain', UNCONFIRMED);

  const begin = useMutation({
    // Otherwise anyone holding the unlocked phone could give themselves a way in for later.
    mutationFn: async () =>
      purpose !== 'replace' || biometrics.confirmIdentity('Replace your recovery phrase'),
    onSuccess: (isAllowed) => isAllowed && setStep('show'),
  });
  const adopt = useMutation({
    mutationFn: () => adoptPhrase(vault, phrase),
    onSuccess: () => announceSave(done),
  });

  if (step === 'show') return <ShowPhrase phrase={phrase} onDone={() => setStep('confirm')} />;
  if (step === 'confirm') {
    return (
      <ConfirmPhrase
        phrase={phrase}
        isBusy={adopt.isPending}
        onBack={() => setStep('show')}
        onConfirmed={() => adopt.mutate(undefined, { onSuccess: leave })}
      />
    );
  }
  return (
    <Screen hasRings title={title} footer={<Button label={action} onPress={begin.mutate} />}>
      <Stack>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Stack>
      <Card tone="tint" gap={8}>
        <Icon icon={KeyRound} color="primary" />
        <Text variant="heading">We can’t reset it for you</Text>
        <Text>
          If you lose both this phone and your phrase, nobody can ever open your Vault again. That
          includes us.
        </Text>
      </Card>
    </Screen>
  );
}
