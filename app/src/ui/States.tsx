import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Rings } from './Rings';
import { Stack } from './Stack';
import { Text } from './Text';
import { useColors, useIsLargeText } from './theme';
import { useIsShort } from './useRoom';

export function LoadingState() {
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading"
      color={useColors().primary}
      style={styles.state}
    />
  );
}

/** It gives way where it would push the words or their button out of sight. */
function Emblem({ icon }: { icon: LucideIcon }) {
  const isShort = useIsShort();
  if (useIsLargeText()) return null;
  return (
    <Rings size={isShort ? 88 : 144}>
      <Icon icon={icon} color="primary" />
    </Rings>
  );
}

type EmptyProps = { icon: LucideIcon; title: string; message: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: EmptyProps) {
  return (
    <Stack align="center" style={styles.state}>
      <Emblem icon={icon} />
      <Stack gap={8}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

export function ErrorState({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState
      icon={CloudRain}
      title="This didn’t open"
      message="Nothing you saved has been changed. Try again, or close the app and reopen it."
    >
      <Button label="Try again" variant="outlined" onPress={onRetry} />
    </EmptyState>
  );
}

/** What a screen shows in place of data that it is still reading, or could not read. */
export function UnreadState({ query }: { query: { isError: boolean; refetch(): unknown } }) {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 24 },
});
