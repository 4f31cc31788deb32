import type { ReactNode } from 'react';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** `lead` is one word that places the question, such as “If” or “Before”. */
type Props = { lead?: string; text: string; hint?: string; children: ReactNode };

export function Question({ lead, text, hint, children }: Props) {
  return (
    <Stack gap={8}>
      <Stack gap={4}>
        {lead !== undefined && (
          <Text variant="heading" color="primary">
            {lead}
          </Text>
        )}
        <Text variant="label">{text}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
