import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ErrorText } from '../../ui/ErrorText';
import { Row, Stack } from '../../ui/Stack';
import { useIsLargeText } from '../../ui/theme';
import { CATEGORIES, type Moment } from './moment';
import { Passage } from './player/Passage';
import { startPlayback } from './player/playback';
import { PlayerControls } from './player/PlayerControls';
import { PlayerProgress } from './player/PlayerProgress';
import { usePlayback } from './player/usePlayback';
import { useVoice } from './player/useVoice';

type Props = {
  moment: Moment;
  /** The member has read the closing words and wants to leave. */
  onFinish(): void;
  /** The last step is over. It does not wait for a tap, since the member may be asleep. */
  onComplete?(): void;
  startsSelfPaced?: boolean;
  onPaceChange?(isSelfPaced: boolean): void;
  /** Another screen has opened on top. */
  isCovered?: boolean;
};

/** It needs no navigator or member, since help shows it where there is neither. */
export function MomentPlayer(props: Props) {
  const { moment, startsSelfPaced = false, isCovered = false } = props;
  const [playback, send] = usePlayback(startPlayback(moment, startsSelfPaced), isCovered);
  const { status, step, isSelfPaced } = playback;
  const hasEnded = status === 'ended';
  const passage = hasEnded ? moment.closing : (moment.steps[step] ?? '');
  const caution = step === 0 ? CATEGORIES[moment.category].caution : undefined;
  // Large text fills the screen, and would push Pause out of sight while the timer runs.
  const hasControlsFirst = useIsLargeText();
  const voice = useVoice(passage, status === 'paused' || isCovered);

  const complete = useEffectEvent(() => props.onComplete?.());
  useEffect(() => {
    if (hasEnded) complete();
  }, [hasEnded]);

  function switchPace(): void {
    send({ type: 'switchPace' });
    props.onPaceChange?.(!isSelfPaced);
  }

  const controls = <PlayerControls playback={playback} send={send} />;

  return (
    <Stack style={styles.player}>
      <PlayerProgress title={moment.title} playback={playback} />
      {hasControlsFirst && !hasEnded && controls}
      <Passage text={passage} caution={caution} status={status} />
      {hasEnded ? (
        <Stack gap={12}>
          <Button label="Finish" onPress={props.onFinish} />
          <Button
            label="Go through it again"
            variant="link"
            onPress={() => send({ type: 'restart' })}
          />
        </Stack>
      ) : (
        <Stack gap={12}>
          {!hasControlsFirst && controls}
          <Row gap={8} wraps style={styles.options}>
            <Chip label="My own pace" isChosen={isSelfPaced} onPress={switchPace} />
            <Chip label="Read aloud" isChosen={voice.isOn} onPress={voice.toggle} />
          </Row>
          {voice.problem && <ErrorText text={voice.problem} align="center" />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  player: { flexGrow: 1 },
  options: { justifyContent: 'center' },
});
