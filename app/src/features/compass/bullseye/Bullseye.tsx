import type { Ring } from '@self-care/domain/records/compassSnapshot';
import { countCharacters } from '@self-care/domain/text';
import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { CENTRE_RING, type PlacedValue, RING_NAMES, ringOf } from '../rings';
import { Bezel } from './Bezel';
import { Dot } from './Dot';
import { layOutDial, RIM_GAP, spokeAngle } from './geometry';
import { RimName } from './RimName';
import { Spoke } from './Spoke';
import { Target } from './Target';

const LARGEST_SIZE = 460;
/** On a smaller dial, the centre's name would run under the dots that are placed there. */
const ROOMY_RADIUS = 144;

type Props = {
  placed: PlacedValue[];
  /** The check-in before, which is drawn hollow. */
  earlier: PlacedValue[];
  /** Without it, the dots stay where they are. */
  onMove?(value: PlacedValue, ring: Ring): void;
};

/** Hidden from screen readers, so it always needs the same placements in words beside it. */
export function Bullseye({ placed, earlier, onMove }: Props) {
  const size = Math.min(useWindowDimensions().width, LARGEST_SIZE);
  const dial = layOutDial(size, Math.max(...placed.map(({ label }) => countCharacters(label))));
  const spokes = placed.map((value, index) => ({ value, angle: spokeAngle(index, placed.length) }));

  return (
    <View aria-hidden>
      <View style={[styles.board, { width: size, height: size }]}>
        <Target radius={dial.radius} margin={RIM_GAP}>
          <Bezel radius={dial.radius} spokeCount={spokes.length} />
          {spokes.map(({ value: { valueId }, angle }) => (
            <Spoke key={valueId} dial={dial} angle={angle} earlierRing={ringOf(valueId, earlier)} />
          ))}
        </Target>
        {dial.radius >= ROOMY_RADIUS && (
          <Text
            variant="label"
            color="primary"
            align="center"
            allowFontScaling={false}
            style={styles.centreName}
          >
            {RING_NAMES[CENTRE_RING]}
          </Text>
        )}
        {spokes.map(({ value, angle }) => (
          <Fragment key={value.valueId}>
            <RimName dial={dial} angle={angle} label={value.label} />
            <Dot
              value={value}
              dial={dial}
              angle={angle}
              spokeCount={spokes.length}
              onMove={onMove && ((ring) => onMove(value, ring))}
            />
          </Fragment>
        ))}
      </View>
      {earlier.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          A hollow dot is where it was last time.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The square has room for a name at any angle, which leaves its top edge empty.
  board: { marginTop: -20, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  centreName: { position: 'absolute', width: 48, fontSize: 11, lineHeight: 13 },
});
