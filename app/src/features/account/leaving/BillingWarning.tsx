import CreditCard from 'lucide-react-native/icons/credit-card';
import { Notice } from '../../../ui/Notice';
import { ManageButton } from '../../subscription/ManageButton';

/** Shown whatever the status, since a store can still be retrying a subscription that has lapsed. */
export function BillingWarning() {
  return (
    <Notice
      icon={CreditCard}
      message="Deleting an account doesn’t cancel a subscription or trial. The store keeps billing until you cancel there."
    >
      <ManageButton />
    </Notice>
  );
}
