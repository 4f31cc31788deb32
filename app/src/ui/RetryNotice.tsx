import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from './Button';
import { Notice } from './Notice';

export function RetryNotice({ message, onRetry }: { message: string; onRetry(): void }) {
  return (
    <Notice icon={CircleAlert} message={message}>
      <Button label="Try again" variant="link" onPress={onRetry} />
    </Notice>
  );
}
