import { Stack } from './Stack';
import { Text } from './Text';

/** It is read out, since a screen reader is not told when one step gives way to the next. */
export function Title({ text, hint }: { text: string; hint?: string }) {
  return (
    <Stack gap={8}>
      <Text variant="display" aria-live="polite">
        {text}
      </Text>
      {hint !== undefined && <Text color="textMuted">{hint}</Text>}
    </Stack>
  );
}
