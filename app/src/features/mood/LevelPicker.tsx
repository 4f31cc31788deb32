import type { Level } from '@self-care/domain/records/moodEntry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useColors, useIsLargeText } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { LEVELS } from './moodScale';

type Props = {
  role: 'button' | 'radio';
  chosen?: Level | null;
  onChoose(level: Level): void;
  nameOf(level: Level): string;
  pictureOf(level: Level): ReactNode;
  disabled?: boolean;
};

/** A scale of five pictures, each with its name. */
export function LevelPicker({ role, chosen, onChoose, nameOf, pictureOf, disabled }: Props) {
  const colors = useColors();
  const isStacked = useIsLargeText();
  const chosenLook = { backgroundColor: colors.tint, borderColor: colors.primary };

  return (
    <View style={!isStacked && styles.row}>
      {LEVELS.map((level) => (
        <Touchable
          key={level}
          role={role}
          aria-checked={role === 'radio' ? chosen === level : undefined}
          disabled={disabled}
          onPress={() => onChoose(level)}
          style={[
            styles.choice,
            isStacked ? styles.beside : styles.above,
            chosen === level && chosenLook,
          ]}
        >
          {pictureOf(level)}
          <Text variant="caption" color={chosen === level ? 'text' : 'textMuted'}>
            {nameOf(level)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
  choice: {
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.field,
  },
  // A fifth each, unless a name needs more.
  above: { flexGrow: 1, minWidth: '19%' },
  beside: { flexDirection: 'row', paddingHorizontal: 8 },
});
