import Compass from 'lucide-react-native/icons/compass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { LegalLinks } from '../../ui/LegalLinks';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { OfferCard } from './OfferCard';
import { useRestore } from './useBilling';

const CONTENTS = [
  { icon: MessageCircle, text: 'An AI guide that remembers' },
  { icon: Sunrise, text: 'Mood patterns in plain words' },
  { icon: Route, text: 'A Journey of five-minute lessons' },
  { icon: Compass, text: 'A Compass for what you value' },
  { icon: LockKeyhole, text: 'A Vault that only you can read' },
];

type Props = { onDecline?(): void; children?: ReactNode };

export function Paywall({ onDecline, children }: Props) {
  const restore = useRestore();

  return (
    <Screen
      hasRings
      title="All of Self Care"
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
      <Stack gap={0}>
        <OfferCard />
        <Row spreads wraps>
          <Button
            label="Restore"
            variant="link"
            isBusy={restore.isPending}
            onPress={restore.mutate}
          />
          {onDecline && <Button label="Not now" variant="link" onPress={onDecline} />}
        </Row>
        <LegalLinks />
      </Stack>
      {children}
    </Screen>
  );
}
