import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/Stack';
import { EmptyState } from '../../../ui/States';
import { GUTTER } from '../../../ui/tokens';
import { EndNotice } from './EndNotice';

const OPENERS = ['I can’t stop thinking about', 'Today was hard because', 'I can’t sleep, and'];

export function Openers({ onChoose }: { onChoose(text: string): void }) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EndNotice />
      <EmptyState icon={MessageCircle} title="Start anywhere." message="Half a sentence is enough.">
        <Stack gap={8}>
          {OPENERS.map((opener) => (
            <Button
              key={opener}
              label={`${opener}…`}
              variant="outlined"
              onPress={() => onChoose(`${opener} `)}
            />
          ))}
        </Stack>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 12 },
});
