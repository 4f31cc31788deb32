import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAccess } from './useAccess';

const READ_ONLY =
  'Without a subscription the app is read-only. Everything you saved is still yours.';

/** Says why nothing new can be saved. With full access it shows nothing. */
export function ReadOnlyNotice({ ifUnsubscribed = READ_ONLY }: { ifUnsubscribed?: string }) {
  const access = useAccess();
  const navigation = useNavigation();

  if (access === 'full') return null;
  if (access === 'unconfirmed') {
    return (
      <Notice
        icon={WifiOff}
        message="We haven’t been able to check your subscription for three days, so the app is read-only until it connects. Everything you saved is here."
      />
    );
  }
  return (
    <Notice icon={BookOpen} message={ifUnsubscribed}>
      <Button
        label="See the subscription"
        variant="link"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Notice>
  );
}
