import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = { title: string; hint?: string; children: ReactNode };

export function Section({ title, hint, children }: Props) {
  return (
    <Stack gap={12}>
      <Stack gap={4}>
        <Text variant="heading">{title}</Text>
        {hint !== undefined && <Text color="textMuted">{hint}</Text>}
      </Stack>
      {children}
    </Stack>
  );
}
