import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { MIN_TARGET } from '../../../ui/tokens';

/** Reaches the list's footer directly, so that a new sentence does not render the list again. */
export const LiveTextContext = createContext<string | null>(null);

export function LiveReply({ onGrow }: { onGrow(): void }) {
  const text = use(LiveTextContext);
  if (text === null) return null;

  return (
    <View onLayout={onGrow} style={styles.reply}>
      <Text color={text ? 'text' : 'textMuted'}>{text || 'The guide is writing…'}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ reply: { paddingBottom: MIN_TARGET } });
