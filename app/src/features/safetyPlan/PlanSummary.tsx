import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { planParts } from './planParts';
import type { StoredPlanItem } from './planStorage';

export function PlanSummary({ items }: { items: StoredPlanItem[] }) {
  return (
    <Card gap={20}>
      {planParts.map((part) => {
        const lines = items.filter(({ body }) => body.part === part.id);
        if (lines.length === 0) return null;
        return (
          <Stack key={part.id} gap={4}>
            <Text variant="label" color="primary" role="heading">
              {part.title}
            </Text>
            {lines.map(({ id, body }) => (
              <Row key={id} gap={8} align="start">
                <Text color="primary" aria-hidden>
                  •
                </Text>
                <Stack fills>
                  <Text>{body.text}</Text>
                </Stack>
              </Row>
            ))}
          </Stack>
        );
      })}
    </Card>
  );
}
