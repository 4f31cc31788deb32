import type { Tier } from '@self-care/domain/records/crisisCheck';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { useIsNarrow } from '../../../ui/useRoom';
import { EmergencyRow, FirstLineRows, OtherLineRows } from '../lines/Numbers';
import { ContactRows, MorePeople } from '../PersonalHelp';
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
  // On a small phone, each line of the question pushes an answer out of sight.
  const variant = useIsNarrow() ? 'heading' : 'title';
  return (
    <Stack gap={12}>
      <Text variant={variant} aria-live="polite">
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
  // Side by side, or a small phone would hide “No”, the answer that matters most.
  const flexDirection = useIsLargeText() ? 'column' : 'row';

  return (
    <>
      <List>
        <EmergencyRow />
        <FirstLineRows />
      </List>
      <Question text="Are you safe right now?">
        <Stack gap={8} style={{ flexDirection }}>
          {SAFE_ANSWERS.map(([answer, label]) => (
            <View key={answer} style={styles.answer}>
              <Button
                label={label}
                variant="outlined"
                onPress={() => send({ type: 'safe', answer })}
              />
            </View>
          ))}
        </Stack>
        {earlierTier !== undefined && (
          <Button
            label="Nothing has changed"
            variant="link"
            onPress={() => send({ type: 'nothingChanged', earlierTier })}
          />
        )}
      </Question>
      <MorePeople />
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
        <OtherLineRows />
        <ContactRows />
      </List>
    </>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
