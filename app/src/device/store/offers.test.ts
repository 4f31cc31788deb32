import { expect, test } from 'vitest';
import { readAppleOffer, readGoogleOffer } from './offers';

const appleTrial = {
  type: 'introductory',
  paymentMode: 'free-trial',
  period: { unit: 'week', value: 2 },
  periodCount: 1,
};

function appleProduct(subscriptionOffers, months = '1') {
  return {
    displayPrice: '4,99 €',
    subscriptionPeriodNumberIOS: months,
    subscriptionPeriodUnitIOS: 'month',
    subscriptionOffers,
  };
}

const monthly = { billingPeriod: 'P1M', formattedPrice: '£4.99', priceAmountMicros: '4990000' };
const halfPrice = { ...monthly, formattedPrice: '£2.49', priceAmountMicros: '2490000' };

function free(billingPeriod) {
  return { billingPeriod, billingCycleCount: 1, formattedPrice: 'Free', priceAmountMicros: '0' };
}

function googleProduct(offers) {
  const subscriptionOffers = Object.entries(offers).map(([token, pricingPhaseList]) => ({
    offerTokenAndroid: token,
    pricingPhasesAndroid: { pricingPhaseList },
  }));
  return { displayPrice: 'Free', subscriptionOffers };
}

test('Apple’s trial is shown to a member who may have it', () => {
  const { offer } = readAppleOffer(appleProduct([appleTrial]), true);

  expect(offer).toEqual({ price: '4,99 €', period: 'month', freeTrial: '2 weeks' });
});

test('Apple’s trial is not promised to a member who has had it', () => {
  expect(readAppleOffer(appleProduct([appleTrial]), false).offer.freeTrial).toBeNull();
});

test('a paid introductory price is not called a free trial', () => {
  const product = appleProduct([{ ...appleTrial, paymentMode: 'pay-as-you-go' }]);

  expect(readAppleOffer(product, true).offer.freeTrial).toBeNull();
});

test('a period of several months is named in full', () => {
  expect(readAppleOffer(appleProduct([], '3'), true).offer.period).toBe('3-month period');
});

test('Google’s trial is sold with the price that follows it', () => {
  const product = googleProduct({ base: [monthly], trial: [free('P1W'), monthly] });

  expect(readGoogleOffer(product)).toEqual({
    offer: { price: '£4.99', period: 'month', freeTrial: '1 week' },
    offerToken: 'trial',
  });
});

test('without a trial, Google’s base plan is sold rather than a discount that is not shown', () => {
  const product = googleProduct({ discount: [halfPrice, monthly], base: [monthly] });

  expect(readGoogleOffer(product)).toEqual({
    offer: { price: '£4.99', period: 'month', freeTrial: null },
    offerToken: 'base',
  });
});

test('a trial in weeks and days is counted in days', () => {
  const product = googleProduct({ trial: [free('P4W2D'), monthly] });

  expect(readGoogleOffer(product).offer.freeTrial).toBe('30 days');
});

test('a product with no plan has no offer', () => {
  expect(readGoogleOffer(googleProduct({}))).toBeNull();
});
