import { Stack } from './Stack';
import { Text } from './Text';

export function Title({ text, hint }: { text: string; hint?: string }) {
  return (
    <Stack gap={8}>
      <Text variant="display">{text}</Text>
      {hint !== undefined && <Text color="textMuted">{hint}</Text>}
    </Stack>
  );
}
