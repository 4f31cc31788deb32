import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { isRefusal } from '../../../api/apiErrors';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';

export function UnansweredNotice({ failure, onRetry }: { failure: Error | null; onRetry(): void }) {
  const navigation = useNavigation();
  const message =
    failure && isRefusal(failure, 'dailyLimit')
      ? failure.message
      : 'The guide is unavailable, try again.';

  return (
    <Notice icon={CloudOff} message={message}>
      <Button label="Retry" variant="link" onPress={onRetry} />
      {/* The model has not assessed this message, so it may hold a risk that the screen missed. */}
      <Button
        label="Talk to a person"
        variant="link"
        tone="care"
        onPress={() => navigation.navigate('Help')}
      />
    </Notice>
  );
}
