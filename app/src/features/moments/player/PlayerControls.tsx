import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row, Stack } from '../../../ui/Stack';
import type { Playback, PlaybackEvent } from './playback';

type Props = { playback: Playback; send(event: PlaybackEvent): void };

/** The wide button is the one most likely to be wanted, so it can be found half asleep. */
export function PlayerControls({ playback, send }: Props) {
  const isPaused = playback.status === 'paused';
  const next = { label: 'Next step', onPress: () => send({ type: 'next' }) };
  const pause = isPaused
    ? { label: 'Resume', icon: Play, onPress: () => send({ type: 'resume' }) }
    : { label: 'Pause', icon: Pause, onPress: () => send({ type: 'pause' }) };
  const leadsWithNext = playback.isSelfPaced && !isPaused;

  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label="Previous step"
        color="primary"
        disabled={playback.step === 0}
        onPress={() => send({ type: 'previous' })}
      />
      <Stack fills>
        <Button {...(leadsWithNext ? next : pause)} />
      </Stack>
      <IconButton icon={ChevronRight} color="primary" {...(leadsWithNext ? pause : next)} />
    </Row>
  );
}
