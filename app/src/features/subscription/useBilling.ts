import { isEntitled, type Receipt } from '@self-care/domain/api/billing';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Reader } from '../../db/database';
import type { PurchaseOutcome } from '../../device/billing';
import { useMember } from '../../member';
import { MemberError } from '../../memberError';
import { useServices } from '../../services';
import { showToast } from '../../ui/toast';
import { cachedAccount, deliverReceipt, refreshAccount } from './accountStorage';

type Action<Result = void> = UseMutationResult<Result, Error, void>;

async function isSubscribed(db: Reader): Promise<boolean> {
  const account = await cachedAccount.read(db);
  return account !== null && isEntitled(account.entitlement);
}

export function usePurchase(): Action<PurchaseOutcome> {
  const { billing, clock } = useServices();
  const member = useMember();
  const deliver = (receipt: Receipt) => deliverReceipt(member, clock, receipt);

  return useMutation({
    async mutationFn() {
      // Asked afresh, so that nobody pays while our server is away, or again after another phone has.
      const account = await refreshAccount(member, clock);
      if (isEntitled(account.entitlement)) return 'purchased';

      const outcome = await billing.purchase(deliver, account.purchaseId);
      if (outcome === 'purchased' && !(await isSubscribed(member.db))) {
        throw new MemberError(
          'The store sent back a subscription that has ended. Please try again.',
        );
      }
      return outcome;
    },
  });
}

export function useRestore(): Action {
  const { billing, clock } = useServices();
  const member = useMember();

  return useMutation({
    async mutationFn() {
      await refreshAccount(member, clock);
      await billing.restore((receipt) => deliverReceipt(member, clock, receipt));
      showToast(
        (await isSubscribed(member.db))
          ? 'Your subscription is restored.'
          : 'The store has no current subscription to restore.',
      );
    },
  });
}

/** Opens the store's own page, the only place where a subscription can be cancelled. */
export function useManageSubscription(): Action {
  const { billing } = useServices();
  return useMutation({ mutationFn: () => billing.manage() });
}
