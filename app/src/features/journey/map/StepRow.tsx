import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Rings } from '../../../ui/Rings';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useIsNarrow } from '../../../ui/useRoom';
import { Marker } from '../../library/Marker';
import { useFrameworkColors } from '../../library/useFrameworkColors';
import { Crossing } from './Crossing';
import { Drawing } from './Drawing';
import { NextStepCard } from './NextStepCard';
import { LANE_WIDTH, type Stop } from './trail';
import { TrailLine } from './TrailLine';

type LaneProps = { stop: Stop; runsUnderCard?: boolean };

function Lane({ stop: { step, side, isReached, isWalked }, runsUnderCard }: LaneProps) {
  const { glow } = useColors();
  const { fill } = useFrameworkColors(step.framework);
  return (
    <View style={[styles.lane, runsUnderCard && [styles.underCard, { [side]: 0 }]]}>
      {step.status === 'available' && <Rings size={200} ink={glow} style={styles.halo} />}
      <Drawing
        draw={({ height }) => (
          <>
            <TrailLine
              shape={`M${LANE_WIDTH / 2} 0 V${height / 2}`}
              ground={fill}
              isWalked={isReached}
            />
            <TrailLine
              shape={`M${LANE_WIDTH / 2} ${height} V${height / 2}`}
              ground={fill}
              isWalked={isWalked}
            />
          </>
        )}
      />
      <Marker number={step.number} framework={step.framework} status={step.status} />
    </View>
  );
}

export function StepRow({ stop }: { stop: Stop }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { step, side, above } = stop;
  const { moduleId, number, status, title, reason } = step;
  const layout = [styles.row, side === 'right' && styles.mirrored];
  const align = side === 'right' ? 'right' : undefined;
  const openModule = () => navigation.navigate('Module', { moduleId });

  return (
    <View>
      {above?.moduleId !== moduleId && <Crossing stop={stop} />}
      {status === 'available' ? (
        <View style={layout}>
          <Lane stop={stop} runsUnderCard={isNarrow} />
          <NextStepCard step={step} onOpenModule={openModule} />
        </View>
      ) : (
        <Touchable
          aria-label={`Step ${number}, ${status === 'done' ? 'finished' : 'still ahead'}: ${title}. ${reason}`}
          onPress={openModule}
          style={layout}
        >
          <Lane stop={stop} />
          <Stack gap={0} fills style={styles.words}>
            <Text align={align}>{title}</Text>
            <Text variant="caption" color="textMuted" align={align}>
              {reason}
            </Text>
          </Stack>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  mirrored: { flexDirection: 'row-reverse' },
  lane: { width: LANE_WIDTH, alignItems: 'center', justifyContent: 'center' },
  underCard: { position: 'absolute', top: 0, bottom: 0 },
  halo: { position: 'absolute' },
  words: { justifyContent: 'center', paddingVertical: 12 },
});
