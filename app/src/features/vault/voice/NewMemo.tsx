import { useMutation } from '@tanstack/react-query';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import type { Memo } from '../../../device/audio/memo';
import { explain } from '../../../memberError';
import { Button } from '../../../ui/Button';
import { RetryNotice } from '../../../ui/RetryNotice';
import { Rings } from '../../../ui/Rings';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useIsNarrow } from '../../../ui/useRoom';
import { formatDuration } from '../entries/wording';
import { KINDS } from '../kinds';
import { keepMemo } from '../media/keepMedia';
import { PermissionNotice } from '../PermissionNotice';
import { useAnnounceKept } from '../useAnnounceKept';
import { useVault } from '../useVault';
import { LevelMeter } from './LevelMeter';
import { useMemoRecorder } from './useMemoRecorder';

const LAST_MINUTE_FROM_SECONDS = 9 * 60;

function captionOf(isRecording: boolean, seconds: number): string {
  if (!isRecording) return 'Ready when you are';
  return seconds < LAST_MINUTE_FROM_SECONDS ? 'Recording' : 'Less than a minute left';
}

export function NewMemo({ onKept }: { onKept(entryId: string): void }) {
  const vault = useVault();
  const announceKept = useAnnounceKept();
  const isNarrow = useIsNarrow();
  const keep = useMutation({
    mutationFn: (memo: Memo) => keepMemo(vault, memo),
    onSuccess(_nothing, { entryId }) {
      announceKept();
      onKept(entryId);
    },
    // The notice below says so. If the member leaves instead, the Vault rescues the recording.
    onError: () => undefined,
  });
  const { seconds, levels, isRecording, isDenied, start, stop } = useMemoRecorder(keep.mutate);

  const button =
    isRecording || keep.isPending ? (
      <Button icon={Square} label="Stop and save" isBusy={keep.isPending} onPress={stop} />
    ) : (
      <Button icon={Mic} label="Start recording" onPress={start} />
    );
  return (
    <Screen title={KINDS.voice.name} footer={!keep.isError && button}>
      {isDenied && <PermissionNotice device="microphone" />}
      {keep.isError && (
        <RetryNotice message={explain(keep.error)} onRetry={() => keep.mutate(keep.variables)} />
      )}
      <Stack align="center" style={styles.stage}>
        <View accessible role="timer" aria-label={`${formatDuration(seconds)} recorded`}>
          <Rings size={isNarrow ? 168 : 240}>
            <Text variant="display">{formatDuration(seconds)}</Text>
          </Rings>
        </View>
        <LevelMeter levels={levels} />
        <Text variant="label" color={isRecording ? 'primary' : 'textMuted'} aria-live="polite">
          {captionOf(isRecording, seconds)}
        </Text>
      </Stack>
      <Text variant="caption" color="textMuted" align="center">
        Up to ten minutes. If a call comes or you leave, what you’ve said is kept.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center' } });
