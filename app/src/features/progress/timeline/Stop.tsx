import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../dates';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { Milestone } from './milestones';

const KINDS = {
  lesson: { icon: BookOpen, name: 'Lesson' },
  moment: { icon: Leaf, name: 'Moment' },
  compass: { icon: Compass, name: 'Compass' },
  streak: { icon: Footprints, name: 'Time for yourself' },
};

type Props = { milestone: Milestone; onPress?(): void; isExpanded?: boolean; children?: ReactNode };

/** One milestone, on the thread that runs down the page. */
export function Stop({ milestone, onPress, isExpanded, children }: Props) {
  const colors = useColors();
  const { icon, name } = KINDS[milestone.kind];
  const isStreak = milestone.kind === 'streak';
  const markerLook = isStreak
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.hairline };

  const words = (
    <Stack gap={0} accessible={!onPress} style={styles.words}>
      <Text variant="caption" color="textMuted">
        {formatDay(milestone.localDate, 'EEE d MMM')} · {name}
      </Text>
      <Text>{milestone.text}</Text>
    </Stack>
  );

  return (
    <Row gap={16} align="stretch">
      <Stack align="center">
        <View style={[styles.thread, { backgroundColor: colors.hairline }]} />
        <View style={[styles.marker, markerLook]}>
          <Icon icon={icon} color={isStreak ? 'onFill' : 'primary'} size={20} />
        </View>
      </Stack>
      <Stack gap={0} fills>
        {onPress ? (
          <Touchable aria-expanded={isExpanded} onPress={onPress}>
            {words}
          </Touchable>
        ) : (
          words
        )}
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  thread: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  marker: { marginTop: 12, padding: 11, borderWidth: 1, borderRadius: radius.round },
  words: { paddingVertical: 12 },
});
