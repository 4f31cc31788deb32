import type { Tier } from '@self-care/domain/records/crisisCheck';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { EmergencyRow, FirstLineRows } from '../lines/Numbers';
import type { CheckInEvent } from './checkInMachine';

type Send = (event: CheckInEvent) => void;

const DOUBLE_TAP_MS = 350;

const SAFE_ANSWERS = [
  ['yes', 'Yes'],
  ['notSure', 'Not sure'],
  ['no', 'No'],
] as const;

const THOUGHTS_ANSWERS = [
  ['no', 'No'],
  ['withoutPlan', 'Yes, without a plan'],
  ['withPlan', 'Yes, with a plan'],
  ['ratherNotSay', 'I’d rather not say'],
] as const;

function Question({ text, children }: { text: string; children: ReactNode }) {
  return (
    <Stack gap={12}>
      <Text variant="title" aria-live="polite">
        {text}
      </Text>
      {children}
      <Text variant="caption" color="textMuted">
        Your answers only choose what you see next. Nobody is alerted.
      </Text>
    </Stack>
  );
}

export function SafeQuestion({ earlierTier, send }: { earlierTier?: Tier; send: Send }) {
  return (
    <>
      <List>
        <EmergencyRow />
        <FirstLineRows />
      </List>
      <Question text="Are you safe right now?">
        {SAFE_ANSWERS.map(([answer, label]) => (
          <Button
            key={answer}
            label={label}
            variant="outlined"
            onPress={() => send({ type: 'safe', answer })}
          />
        ))}
        {earlierTier !== undefined && (
          <Button
            label="Nothing has changed"
            variant="link"
            onPress={() => send({ type: 'nothingChanged', earlierTier })}
          />
        )}
      </Question>
    </>
  );
}

/** The crisis line comes below, or a small phone would show “No” as the only answer. */
export function ThoughtsQuestion({ send }: { send: Send }) {
  // A shaking hand's second tap on the last question must not answer this one.
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <List>
        <EmergencyRow />
      </List>
      <Question text="Are you having thoughts of hurting yourself or ending your life?">
        {THOUGHTS_ANSWERS.map(([answer, label]) => (
          <Button
            key={answer}
            label={label}
            variant="outlined"
            disabled={!isReady}
            onPress={() => send({ type: 'thoughts', answer })}
          />
        ))}
      </Question>
      <List>
        <FirstLineRows />
      </List>
    </>
  );
}
