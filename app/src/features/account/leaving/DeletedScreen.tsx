import Leaf from 'lucide-react-native/icons/leaf';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/States';
import { useSession } from '../SessionProvider';
import { BillingWarning } from './BillingWarning';

export function DeletedScreen() {
  const session = useSession();
  return (
    <Screen footer={<Button label="Done" onPress={session.resume} />}>
      <EmptyState
        icon={Leaf}
        title="Your account is deleted"
        message="Nothing of it is left on this phone. Help is still here whenever you need it, with no account."
      />
      <BillingWarning />
    </Screen>
  );
}
