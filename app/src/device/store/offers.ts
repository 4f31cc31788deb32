import type {
  PricingPhaseAndroid,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
} from 'expo-iap';

/** In the store's own currency. `period` reads after "a" and "each". */
export type Offer = { price: string; period: string; freeTrial: string | null };

/** Google sells an offer by its token. */
export type StoreOffer = { offer: Offer; offerToken: string | null };

type Span = { count: number; unit: string };

const ISO_UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Google's periods are ISO 8601 durations, such as P1M. A trial can mix weeks and days: P4W2D. */
function spanOf({ billingPeriod }: PricingPhaseAndroid): Span {
  const [, weeks, days] = /^P(\d+)W(\d+)D$/.exec(billingPeriod) ?? [];
  if (weeks) return { count: Number(weeks) * 7 + Number(days), unit: 'day' };

  const [, count, letter = ''] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  const unit = ISO_UNITS[letter];
  if (!unit) throw new Error('The store gave a period that the app cannot read.');
  return { count: Number(count), unit };
}

function describePeriod({ count, unit }: Span): string {
  return count === 1 ? unit : `${count}-${unit} period`;
}

function describeTrial({ count, unit }: Span, repeats: number): string {
  const total = count * repeats;
  return `${total} ${unit}${total === 1 ? '' : 's'}`;
}

/** Apple lists its trial to everyone, even to a member who has had it. */
export function readAppleOffer(product: ProductSubscriptionIOS, isEligible: boolean): StoreOffer {
  const trial = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  const freeTrial =
    isEligible && trial?.period
      ? describeTrial(
          { count: trial.period.value, unit: trial.period.unit },
          trial.periodCount ?? 1,
        )
      : null;
  const period = describePeriod({
    count: Number(product.subscriptionPeriodNumberIOS),
    unit: String(product.subscriptionPeriodUnitIOS),
  });
  return { offer: { price: product.displayPrice, period, freeTrial }, offerToken: null };
}

/** Google lists only what this member may have. Discounts are passed over. */
export function readGoogleOffer(product: ProductSubscriptionAndroid): StoreOffer | null {
  const plans = product.subscriptionOffers.map(({ offerTokenAndroid, pricingPhasesAndroid }) => ({
    offerToken: offerTokenAndroid ?? null,
    phases: pricingPhasesAndroid?.pricingPhaseList ?? [],
  }));
  const withTrial = plans.find(
    ({ phases }) => phases.length === 2 && phases[0]?.priceAmountMicros === '0',
  );
  const plan = withTrial ?? plans.find(({ phases }) => phases.length === 1);
  const regular = plan?.phases.at(-1);
  if (!plan || !regular) return null;

  const trial = withTrial?.phases[0];
  const offer = {
    price: regular.formattedPrice,
    period: describePeriod(spanOf(regular)),
    freeTrial: trial ? describeTrial(spanOf(trial), trial.billingCycleCount || 1) : null,
  };
  return { offer, offerToken: plan.offerToken };
}
