import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { radius } from '../../../ui/tokens';

/** A card inside an exercise's own. It borrows that one's padding, so its words lose no width. */
export function Inset({ children }: { children: ReactNode }) {
  return (
    <Card gap={8} style={styles.inset}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: {
    marginHorizontal: -12,
    paddingHorizontal: 12,
    paddingVertical: 16,
    borderRadius: radius.field,
  },
});
