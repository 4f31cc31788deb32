import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { GUTTER } from './tokens';

type Props<Option> = {
  label: string;
  options: Option[];
  isChosen(option: Option): boolean;
  onChoose(option: Option): void;
};

/** One choice among more than fit side by side. It scrolls from edge to edge of the screen. */
export function ChipStrip<Option extends { label: string }>(props: Props<Option>) {
  const { label, options, isChosen, onChoose } = props;

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isChosen={isChosen(option)}
          onPress={() => onChoose(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
});
