import type { Level } from '@self-care/domain/records/moodEntry';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useColors, useIsLargeText } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { MoodFace } from './MoodFace';
import { LEVELS, MOODS } from './moodScale';

const NARROW_SCREEN = 375;

type Props = { chosen?: Level; onChoose(mood: Level): void; disabled?: boolean };

export function MoodPicker({ chosen, onChoose, disabled }: Props) {
  const colors = useColors();
  const isStacked = useIsLargeText();
  const faceSize = useWindowDimensions().width < NARROW_SCREEN ? 46 : 56;
  const chosenLook = { backgroundColor: colors.tint, borderColor: colors.primary };

  return (
    <View style={!isStacked && styles.row}>
      {LEVELS.map((mood) => (
        <Touchable
          key={mood}
          role={chosen ? 'radio' : 'button'}
          aria-checked={chosen && chosen === mood}
          disabled={disabled}
          onPress={() => onChoose(mood)}
          style={[
            styles.choice,
            isStacked ? styles.beside : styles.above,
            chosen === mood && chosenLook,
          ]}
        >
          <MoodFace mood={mood} size={faceSize} />
          <Text variant="caption" color={chosen === mood ? 'text' : 'textMuted'}>
            {MOODS[mood].name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -8 },
  choice: {
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.field,
  },
  above: { flex: 1 },
  beside: { flexDirection: 'row', paddingHorizontal: 8 },
});
