import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { FrameworkBadge } from '../FrameworkBadge';
import type { Match } from '../store/searchLibrary';

export function MatchRow({ match }: { match: Match }) {
  const { moduleId, moduleTitle, framework, lessonId, title } = match;
  const navigation = useNavigation();

  function open(): void {
    Keyboard.dismiss();
    if (lessonId === null) navigation.navigate('Module', { moduleId });
    else navigation.navigate('Lesson', { moduleId, lessonId });
  }

  return (
    <Touchable onPress={open} style={[styles.row, { borderColor: useColors().hairline }]}>
      <Stack gap={4} fills>
        <Text>{title}</Text>
        <FrameworkBadge
          framework={framework}
          detail={lessonId === null ? 'Module' : `Lesson in “${moduleTitle}”`}
        />
      </Stack>
      <Icon icon={ChevronRight} color="textMuted" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: 1,
  },
});
