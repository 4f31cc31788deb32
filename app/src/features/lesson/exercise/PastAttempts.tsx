import { useState } from 'react';
import { describeDay } from '../../../dates';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useToday } from '../../../useNow';
import { isWritten, type PastAttempt } from './attempt';
import { Inset } from './Inset';

const SHOWN_AT_FIRST = 2;

export function PastAttempts({ attempts }: { attempts: PastAttempt[] }) {
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? attempts : attempts.slice(0, SHOWN_AT_FIRST);

  return (
    <Section title="What you wrote before">
      {shown.map(({ localDate, answers }, index) => (
        <Inset key={index}>
          <Text variant="caption" color="primary">
            {describeDay(localDate, today)}
          </Text>
          {answers
            .filter(({ text }) => isWritten(text))
            .map(({ label, text }) => (
              <Stack key={label} gap={4}>
                {label !== '' && (
                  <Text variant="caption" color="textMuted">
                    {label}
                  </Text>
                )}
                <Text>{text}</Text>
              </Stack>
            ))}
        </Inset>
      ))}
      {shown.length < attempts.length && (
        <Button label="Show earlier answers" variant="link" onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
