import { useMutation } from '@tanstack/react-query';
import { useMember } from '../../member';
import { explain } from '../../memberError';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { useToastPlace } from '../../ui/useToastPlace';
import type { GuideHold } from './afterCheckIn';
import { saveCrisisCheck, type StoredCheck } from './crisisStorage';
import { EmergencyRow, FirstLineRows, OtherLineRows } from './lines/Numbers';
import { ContactRows } from './PersonalHelp';

const WORDS = {
  paused: {
    title: 'A person can help more right now.',
    hint: 'The guide is paused for 30 minutes. Your writing and Moments are still open.',
  },
  linesFirst: {
    title: 'Before you go on',
    hint: 'The guide is an AI, and it can’t keep you safe. These people can help with that.',
  },
};

/** Stands in the guide's place after a tier 2 or 3 check-in. */
export function GuideHoldScreen({ hold }: { hold: Exclude<GuideHold, { kind: 'none' }> }) {
  const { db } = useMember();
  const { title, hint } = WORDS[hold.kind];
  // Above the numbers, a large hint would push every one of them out of sight.
  const isHintLast = useIsLargeText();
  const acknowledge = useMutation({
    mutationFn: ({ id, body }: StoredCheck) =>
      saveCrisisCheck(db, id, { ...body, hasAcknowledgedLines: true }),
    // The error shows under the button.
    onError: () => {},
  });
  useToastPlace('later');

  return (
    <Screen title={title} hint={isHintLast ? undefined : hint}>
      <List>
        <EmergencyRow />
        <ContactRows />
        <FirstLineRows />
        <OtherLineRows />
      </List>
      {isHintLast && <Text color="textMuted">{hint}</Text>}
      {hold.kind === 'linesFirst' && (
        <Button label="I’ve seen these numbers" onPress={() => acknowledge.mutate(hold.check)} />
      )}
      {acknowledge.isError && <ErrorText text={explain(acknowledge.error)} />}
    </Screen>
  );
}
