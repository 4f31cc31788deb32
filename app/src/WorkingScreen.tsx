import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from './services';
import { Button } from './ui/Button';
import { ProgressRings } from './ui/ProgressRings';
import { Screen } from './ui/Screen';
import { Stack } from './ui/Stack';
import { Text } from './ui/Text';

type Props = {
  title: string;
  message: string;
  percent: number | null;
  /** Back does the same. */
  exit: { label: string; onPress(): void };
};

/** Shown during long work. It keeps the phone awake, since a sleeping one would halt that work. */
export function WorkingScreen({ title, message, percent, exit }: Props) {
  const { keepAwake } = useServices();
  useEffect(() => keepAwake(), [keepAwake]);

  return (
    <Screen footer={<Button {...exit} variant="outlined" />} onBack={exit.onPress}>
      <Stack gap={24} align="center" style={styles.middle}>
        <ProgressRings label={title} percent={percent} />
        <Stack gap={8}>
          <Text variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12 },
});
