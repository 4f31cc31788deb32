import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ProblemList } from '../../ui/ProblemList';
import { Rings } from '../../ui/Rings';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { ReadyPart } from './exportAll';
import { describeSize, wordsFor } from './readyWords';

type Props = { part: ReadyPart; onNextPart(): void; onStartAgain(): void };

function FileCard({ part }: Pick<Props, 'part'>) {
  return (
    <Card tone="tint">
      <Stack gap={12} align="center">
        <Rings size={120}>
          <Icon icon={PackageCheck} color="primary" />
        </Rings>
        <Stack gap={4}>
          <Text variant="label" align="center">
            {part.name}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {describeSize(part.bytes)}, not encrypted
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}

/** The share sheet waits for a tap, or it could open over help or over the lock. */
export function ExportReady({ part, onNextPart, onStartAgain }: Props) {
  const { files, sharing } = useServices();
  const navigation = useNavigation();
  const [wasOffered, setWasOffered] = useState(false);
  const words = wordsFor(part, wasOffered);
  useAnnouncement(words.title);

  const share = useMutation({
    async mutationFn() {
      // An iPhone removes the file as its share sheet closes, whether or not it was saved.
      if ((await files.sizeOf(part.path)) === null) return onStartAgain();
      await sharing.shareFile(part.path);
      setWasOffered(true);
    },
  });

  const onward = part.isLast
    ? { label: 'Done', onPress: navigation.goBack }
    : { label: `Make part ${part.number + 1}`, onPress: onNextPart };
  const footer = wasOffered ? (
    <>
      <Button {...onward} />
      <Button label="It didn’t save" variant="link" onPress={share.mutate} />
    </>
  ) : (
    <Button icon={Share} label="Save or send" isBusy={share.isPending} onPress={share.mutate} />
  );

  return (
    <Screen hasRings {...words} footer={footer}>
      <FileCard part={part} />
      <ProblemList
        title="Not in this file"
        hint="The zip lists these too."
        problems={part.leftOut}
      />
    </Screen>
  );
}
