import { Button } from '../../ui/Button';
import { useManageSubscription } from './useBilling';

export function ManageButton() {
  const manage = useManageSubscription();
  return <Button label="Manage subscription" variant="link" onPress={manage.mutate} />;
}
