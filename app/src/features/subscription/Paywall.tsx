import Compass from 'lucide-react-native/icons/compass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { OfferCard } from './OfferCard';
import { usePurchase } from './usePurchase';

const CONTENTS = [
  { icon: MessageCircle, text: 'An AI guide that remembers' },
  { icon: Sunrise, text: 'Mood patterns in plain words' },
  { icon: Route, text: 'A Journey of five-minute lessons' },
  { icon: Compass, text: 'A Compass for what you value' },
  { icon: LockKeyhole, text: 'A Vault that only you can read' },
];

type Props = { onDecline?(): void; onSubscribed?(): void; children?: ReactNode };

export function Paywall({ onDecline, onSubscribed, children }: Props) {
  const { purchase, restore } = usePurchase(onSubscribed);

  return (
    <Screen
      hasRings
      title="One subscription, all of it."
      hint="Help is always free, and so is reading what you have saved."
    >
      <Stack gap={12}>
        {CONTENTS.map(({ icon, text }) => (
          <Row key={text}>
            <Icon icon={icon} color="primary" />
            <Text>{text}</Text>
          </Row>
        ))}
      </Stack>
      <Stack gap={8}>
        <OfferCard isBusy={purchase.isPending} onPurchase={purchase.mutate} />
        <Row spreads wraps>
          <Button
            label="Restore"
            variant="link"
            isBusy={restore.isPending}
            onPress={restore.mutate}
          />
          {onDecline && <Button label="Not now" variant="link" onPress={onDecline} />}
        </Row>
      </Stack>
      {children}
    </Screen>
  );
}
