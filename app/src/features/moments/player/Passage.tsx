import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../ui/Icon';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { typeStyles } from '../../../ui/tokens';
import { BreathingRings } from './BreathingRings';
import type { Playback } from './playback';

/** Roughly what the header, the longest passage and the controls take. The rings get the rest. */
const OTHER_HEIGHT = 520;
const RINGS_SIZE = { least: 88, roomy: 220, most: 300 };

type Props = { text: string; caution?: string; status: Playback['status'] };

export function Passage({ text, caution, status }: Props) {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const room = height - insets.top - insets.bottom - OTHER_HEIGHT * fontScale;
  const size = Math.min(Math.max(room, RINGS_SIZE.least), RINGS_SIZE.most);
  // Not centred, or the rings would jump each time a passage took a different number of lines.
  const paddingTop = Math.max(0, room - size) / 2;

  return (
    <Stack gap={12} align="center" style={[styles.passage, { paddingTop }]}>
      <BreathingRings size={size} isMoving={status === 'playing'}>
        {status === 'paused' && <Icon icon={Pause} color="primary" />}
        {status === 'ended' && <Icon icon={Check} color="primary" />}
      </BreathingRings>
      <Text
        variant={size >= RINGS_SIZE.roomy ? 'title' : 'heading'}
        align="center"
        style={styles.lighter}
      >
        {text}
      </Text>
      {caution !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {caution}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  passage: { flexGrow: 1 },
  lighter: { fontFamily: typeStyles.display.fontFamily },
});
