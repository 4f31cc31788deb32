import Info from 'lucide-react-native/icons/info';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function AuthorshipNote() {
  return (
    <Row gap={8} align="start">
      <Icon icon={Info} color="textMuted" size={16} />
      <Text variant="caption" color="textMuted">
        Written by an AI model. Not reviewed by a clinician. Not a substitute for care.
      </Text>
    </Row>
  );
}
