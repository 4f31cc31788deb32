import { useFocusEffect } from '@react-navigation/native';
import type { StoredRecording } from '@self-care/domain/vault/entryContent';
import { useMutation } from '@tanstack/react-query';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { explain } from '../../../memberError';
import { useServices } from '../../../services';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { MIN_TARGET } from '../../../ui/tokens';
import { useVault } from '../useVault';
import { createListening, type Listening, NOT_STARTED } from './listening';
import { SeekBar } from './SeekBar';

type Props = { recording: StoredRecording; name: string; onPlay(listening: Listening): void };

export function RecordingPlayer({ recording, name, onPlay }: Props) {
  const { appState, player } = useServices();
  const { primary } = useColors();
  const vault = useVault();
  const [{ state, position, duration }, setPlayback] = useState(NOT_STARTED);
  const [listening] = useState(() => createListening(vault, player, recording.path, setPlayback));
  const play = useMutation({
    mutationFn: listening.play,
    onMutate: () => onPlay(listening),
    // The card shows the problem itself.
    onError: () => undefined,
  });

  useFocusEffect(useCallback(() => listening.close, [listening]));
  useEffect(() => appState.onChange(listening.close), [appState, listening]);

  const isPlaying = state === 'playing';
  return (
    <Card tone="tint" gap={8}>
      <Row gap={20} align="start">
        {play.isPending ? (
          <ActivityIndicator
            accessible
            accessibilityLabel={`Opening ${name}`}
            color={primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            isFilled
            icon={isPlaying ? Pause : Play}
            label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
            onPress={isPlaying ? listening.pause : play.mutate}
          />
        )}
        <Stack fills>
          <SeekBar
            label={`Position in ${name}`}
            position={position}
            duration={recording.seconds ?? duration}
            onSeek={listening.seekTo}
          />
        </Stack>
      </Row>
      {(play.isError || state === 'failed') && (
        <Text variant="caption" color="care" role="alert" aria-live="polite">
          {play.isError ? explain(play.error) : 'This phone couldn’t play the recording.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TARGET, height: MIN_TARGET } });
