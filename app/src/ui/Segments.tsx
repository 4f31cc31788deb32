import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useColors, useIsLargeText } from './theme';
import { radius } from './tokens';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  chosen: Value;
  onChoose(value: Value): void;
};

export function Segments<Value>({ label, options, chosen, onChoose }: Props<Value>) {
  const colors = useColors();
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  const chosenLook = { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { flexDirection, backgroundColor: colors.tint }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === chosen}
          onPress={() => onChoose(option.value)}
          style={[styles.segment, option.value === chosen && chosenLook]}
        >
          <Text
            variant="label"
            align="center"
            color={option.value === chosen ? 'text' : 'textMuted'}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.card },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
});
