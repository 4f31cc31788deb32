import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Stack';
import { GUTTER } from '../../../ui/tokens';

type Props = { years: string[]; chosen: string; onChoose(year: string): void };

export function YearPicker({ years, chosen, onChoose }: Props) {
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} style={styles.edgeToEdge}>
      <Row role="radiogroup" aria-label="Year" gap={8} style={styles.chips}>
        {years.map((year) => (
          <Chip
            key={year}
            role="radio"
            label={year}
            isChosen={year === chosen}
            onPress={() => onChoose(year)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
