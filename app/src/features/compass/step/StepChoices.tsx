import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

type Props = { choices: string[]; chosen: string | null; onChoose(choice: string): void };

export function StepChoices({ choices, chosen, onChoose }: Props) {
  const colors = useColors();
  const plainLook = { backgroundColor: colors.surface, borderColor: colors.hairline };
  const chosenLook = { backgroundColor: colors.tint, borderColor: colors.primary };

  return (
    <Stack gap={8} role="radiogroup" aria-label="Small steps">
      {choices.map((choice) => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === chosen}
          onPress={() => onChoose(choice)}
          style={[styles.choice, choice === chosen ? chosenLook : plainLook]}
        >
          <Icon icon={choice === chosen ? CircleCheck : Circle} color="primary" />
          <Text>{choice}</Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
