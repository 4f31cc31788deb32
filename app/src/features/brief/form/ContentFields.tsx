import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { List } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { GUTTER } from '../../../ui/tokens';
import { useLocalQuery } from '../../../useLocalQuery';
import { countParts } from '../briefStorage';
import type { Part } from '../choices';
import type { DayRange } from '../dayRange';
import type { Tick } from '../entries/offeredEntries';
import { EntryRows } from './EntryRows';
import { PartBox } from './PartBox';

type Props = { range: DayRange; ticks: Tick[]; parts: Part[]; onChange(parts: Part[]): void };

export function ContentFields({ range, ticks, parts, onChange }: Props) {
  const counts = useLocalQuery(['briefCounts', range], (db) => countParts(db, range), {
    keepsPrevious: true,
  });
  const box = { parts, onChange, counts: counts.data };

  return (
    <>
      <Section title="What goes in">
        <Card gap={0} style={styles.boxes}>
          <PartBox part="moodChart" {...box} />
          <PartBox part="compass" {...box} />
          <PartBox part="lessons" {...box} />
        </Card>
      </Section>
      <Section
        title="Private writing"
        hint="None of it goes in unless you tick it. Letters never do."
      >
        <List>
          <View style={styles.boxes}>
            <PartBox part="moodNotes" {...box} />
          </View>
          <EntryRows range={range} ticks={ticks} />
        </List>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ boxes: { paddingHorizontal: GUTTER, paddingVertical: 8 } });
