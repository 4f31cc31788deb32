import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';

/** Opens the store's own page, the only place where a subscription can be cancelled. */
export function ManageButton() {
  const { billing } = useServices();
  const manage = useMutation({ mutationFn: () => billing.manage() });
  return <Button label="Manage subscription" variant="link" onPress={manage.mutate} />;
}
