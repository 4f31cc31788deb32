import type { Framework } from '@self-care/domain/content/moduleSchema';
import { StyleSheet } from 'react-native';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors, useIsLargeText } from '../../../ui/theme';
import { GUTTER } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { Marker } from '../Marker';
import type { ListedLesson } from '../store/browseQueries';

type Props = {
  lesson: ListedLesson;
  number: number;
  framework: Framework;
  isSuggested: boolean;
  onPress(): void;
};

function describeLesson({ minutes, isStarted, isFinished }: ListedLesson): string {
  if (isFinished) return `${minutes} min · Finished`;
  return isStarted ? `${minutes} min · Started` : `${minutes} min`;
}

export function LessonRow({ lesson, number, framework, isSuggested, onPress }: Props) {
  const { hairline, tint } = useColors();
  const isStacked = useIsLargeText();
  const openStatus = isSuggested ? 'available' : 'locked';
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.row,
        isStacked ? styles.stacked : styles.sideBySide,
        { borderColor: hairline },
        isSuggested && { backgroundColor: tint },
      ]}
    >
      <Marker
        number={number}
        framework={framework}
        status={lesson.isFinished ? 'done' : openStatus}
      />
      <Stack gap={0} fills={!isStacked}>
        <Text>{lesson.title}</Text>
        <Text variant="caption" color="textMuted">
          {describeLesson(lesson)}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  stacked: { alignItems: 'flex-start', gap: 4 },
  row: {
    paddingHorizontal: GUTTER,
    paddingVertical: 16,
    borderTopWidth: 1,
  },
});
