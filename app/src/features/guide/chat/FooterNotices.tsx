import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LargestScaleContext } from '../../../ui/Text';
import { LARGEST_OVERLAY_SCALE } from '../../../ui/tokens';

/** They scroll where the keyboard or large text leaves too little room, so no button is cut off. */
export function FooterNotices({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      style={styles.frame}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <LargestScaleContext value={LARGEST_OVERLAY_SCALE}>{children}</LargestScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 0 }, content: { gap: 8 } });
