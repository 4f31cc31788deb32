import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SideIcon } from './SideIcon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, typeStyles } from './tokens';

type Props = {
  icon: LucideIcon;
  message: string;
  /** Link buttons that say what can be done about it. */
  children?: ReactNode;
};

export function Notice({ icon, message, children }: Props) {
  const look = { backgroundColor: useColors().tint, paddingBottom: children ? 0 : 12 };
  return (
    <Row align="start" style={[styles.notice, look]}>
      <SideIcon icon={icon} color="primary" size={20} />
      <Stack gap={0} fills>
        <Text variant="label" aria-live="polite" style={styles.lighterThanLinks}>
          {message}
        </Text>
        <Row wraps style={styles.actions}>
          {children}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 16, paddingTop: 12, borderRadius: radius.field },
  lighterThanLinks: { fontFamily: typeStyles.body.fontFamily },
  actions: { rowGap: 0, columnGap: 20 },
});
