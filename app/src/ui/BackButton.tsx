import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress(): void }) {
  return (
    <View style={styles.linesUpWithText}>
      <IconButton icon={ArrowLeft} label="Back" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ linesUpWithText: { marginLeft: -12 } });
