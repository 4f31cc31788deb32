import type { Receipt } from '@self-care/domain/api/billing';

export type StoreName = Receipt['store'];

/** `id` is Apple's original transaction id, or Google's purchase token. */
export type SubscriptionKey = { id: string; isSandbox: boolean };

/** What a store says at this moment. One that gives no access has an `until` that has passed. */
export type Subscription = SubscriptionKey & {
  status: 'trial' | 'active';
  until: Date;
  /** Of the account that the store has it down for. */
  purchaseId?: string;
  /** The id of an older subscription, which this one takes over from. */
  replaces?: string;
  awaitsConfirming?: boolean;
};

type Notification = { body: unknown; bearerToken: string };

/** Each call throws if the store cannot be asked. */
export type Store = {
  /** Gives null unless a receipt, sent by the account with this purchase id, is a real one. */
  verify(token: string, purchaseId: string): Promise<Subscription | null>;
  /** Notifications come late, twice and out of order, so one says only what to look up. */
  readNotification(notification: Notification): Promise<SubscriptionKey | 'irrelevant' | 'forged'>;
  /** Gives null unless the store knows it as a completed purchase of our product. */
  lookUp(key: SubscriptionKey): Promise<Subscription | null>;
  /** Tells the store that this account has the subscription. Doing so twice is harmless. */
  confirm(key: SubscriptionKey, purchaseId: string): Promise<void>;
};
