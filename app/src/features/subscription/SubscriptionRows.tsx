import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sprout from 'lucide-react-native/icons/sprout';
import { ActionRow } from '../../ui/ActionRow';
import { ListRow } from '../../ui/List';
import { useAccess } from './useAccess';
import { useManageSubscription, useRestore } from './useBilling';

export function SubscriptionRows() {
  const navigation = useNavigation();
  const access = useAccess();
  const manage = useManageSubscription();
  const restore = useRestore();

  return (
    <>
      {access === 'unsubscribed' && (
        <ListRow
          icon={Sprout}
          title="See the subscription"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ActionRow
        icon={CreditCard}
        title="Manage subscription"
        detail="Change or cancel it in the store"
        action={manage}
      />
      <ActionRow icon={RotateCcw} title="Restore a purchase" action={restore} />
    </>
  );
}
