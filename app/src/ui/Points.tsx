import type { LucideIcon } from 'lucide-react-native';
import { SideIcon } from './SideIcon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

type Props = { points: { icon: LucideIcon; title: string; text: string }[] };

/** The few things that a member should know before deciding something. */
export function Points({ points }: Props) {
  return points.map(({ icon, title, text }) => (
    <Row key={title} gap={16} align="start">
      <SideIcon icon={icon} color="primary" />
      <Stack gap={4} fills>
        <Text variant="label">{title}</Text>
        <Text color="textMuted">{text}</Text>
      </Stack>
    </Row>
  ));
}
