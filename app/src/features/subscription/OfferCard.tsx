import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { explain } from '../../memberError';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { LoadingState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { usePurchase } from './useBilling';

export function OfferCard() {
  const { billing } = useServices();
  const purchase = usePurchase();
  // Not a query: every commit would ask the store again. The card shows its own error.
  const {
    mutate: load,
    data: offer,
    error,
  } = useMutation({ mutationFn: billing.loadOffer, onError: () => {} });
  useEffect(() => load(), [load]);

  if (error) {
    return (
      <Card tone="tint">
        <Text variant="heading">The price didn’t load</Text>
        <Text>{explain(error)}</Text>
        <Button label="Try again" variant="outlined" onPress={load} />
      </Card>
    );
  }
  if (!offer) return <LoadingState />;

  return (
    <Card tone="tint" gap={16}>
      <Stack gap={4}>
        <Text variant="label" color="primary">
          Self Care subscription
        </Text>
        <Text variant="title">
          {offer.price} a {offer.period}
        </Text>
        {offer.freeTrial !== null && <Text>Starts after {offer.freeTrial} free.</Text>}
      </Stack>
      <Button
        label={offer.freeTrial ? 'Start free trial' : 'Subscribe'}
        isBusy={purchase.isPending}
        onPress={purchase.mutate}
      />
      {purchase.data === 'pending' && (
        <Text variant="label" role="alert" aria-live="polite">
          The store is still confirming your purchase. Everything opens as soon as it does, and you
          don’t need to buy again.
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        It renews each {offer.period} on your store account until you cancel. Cancel from Settings,
        at least 24 hours before a charge.
      </Text>
    </Card>
  );
}
