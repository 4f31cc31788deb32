import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** They scroll where the keyboard or large text leaves too little room, so no button is cut off. */
export function FooterNotices({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      style={styles.frame}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 0 }, content: { gap: 8 } });
