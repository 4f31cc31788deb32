import { isEntitled, type Receipt } from '@self-care/domain/api/billing';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fetchAccount, submitReceipt } from '../../api/accountApi';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { showToast } from '../../ui/toast';
import { cacheAccount, cachedAccount, refreshAccount } from './accountStorage';

type Action = UseMutationResult<void, Error, void>;

export function usePurchase(onSubscribed?: () => void): { purchase: Action; restore: Action } {
  const { billing, clock } = useServices();
  const member = useMember();

  async function deliver(receipt: Receipt): Promise<void> {
    const account = await submitReceipt(member.api, receipt);
    await cacheAccount(member.db, account, clock.now());
  }

  const purchase = useMutation({
    async mutationFn() {
      // Asking afresh also means that nobody pays while our server is out of reach.
      const { purchaseId } = await fetchAccount(member.api);
      const outcome = await billing.purchase(deliver, purchaseId);
      if (outcome === 'pending')
        showToast('The store is still confirming this. The app opens up when it does.');
      if (outcome === 'purchased') onSubscribed?.();
    },
  });

  const restore = useMutation({
    async mutationFn() {
      await billing.restore(deliver);
      await refreshAccount(member, clock);
      const account = await cachedAccount.read(member.db);
      const isRestored = account !== null && isEntitled(account.entitlement);
      showToast(
        isRestored
          ? 'Your subscription is restored.'
          : 'The store has no current subscription to restore.',
      );
      if (isRestored) onSubscribed?.();
    },
  });

  return { purchase, restore };
}
