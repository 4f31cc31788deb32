import { useState } from 'react';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Rings } from '../../ui/Rings';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Moment } from './moment';

/** It needs no navigator or member, since help shows it where there is neither. */
export function MomentPlayer({ moment, onFinish }: { moment: Moment; onFinish(): void }) {
  const [step, setStep] = useState(0);
  const isLast = step === moment.steps.length - 1;

  return (
    <Stack gap={24} fills>
      <ProgressBar label={moment.title} done={step + 1} total={moment.steps.length} />
      <Stack gap={24} align="center" fills>
        <Rings size={220} />
        <Text variant="title" align="center" aria-live="polite">
          {moment.steps[step]}
        </Text>
      </Stack>
      {isLast ? (
        <Button label="Finish" onPress={onFinish} />
      ) : (
        <Button label="Next" onPress={() => setStep(step + 1)} />
      )}
    </Stack>
  );
}
