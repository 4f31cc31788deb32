import { z } from 'zod';
import { createTokenVerifier } from '../../keys/tokenVerifier.ts';
import type { Store } from '../store.ts';

const ISSUER = 'https://accounts.google.com';

export type PushOptions = {
  packageName: string;
  /** The audience and the service account that our Pub/Sub subscription pushes with. */
  pushAudience: string;
  pushAccount: string;
  now: () => Date;
};

const pushBody = z.object({ message: z.object({ data: z.string() }) });
const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const developerNotification = z.object({
  packageName: z.string(),
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

/** Gives null for anything else on the topic. Pub/Sub would send a refused message for days. */
function notificationIn(body: unknown): z.infer<typeof developerNotification> | null {
  try {
    const json = Buffer.from(pushBody.parse(body).message.data, 'base64').toString();
    return developerNotification.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function createPushReader(options: PushOptions, keysUrl: string): Store['readNotification'] {
  const { packageName, pushAudience: audience, pushAccount, now } = options;
  const verifyToken = createTokenVerifier({ keysUrl, issuer: ISSUER, audience, now });

  return async ({ body, bearerToken }) => {
    // Google signs a token for anyone's service account, so the address is what proves it ours.
    const claims = await verifyToken(bearerToken);
    if (claims?.email !== pushAccount || claims.email_verified !== true) return 'forged';

    const notification = notificationIn(body);
    if (notification?.packageName !== packageName) return 'irrelevant';

    const about = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return about ? { id: about.purchaseToken, isSandbox: false } : 'irrelevant';
  };
}
