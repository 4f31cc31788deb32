import Compass from 'lucide-react-native/icons/compass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { LegalLinks } from '../../ui/LegalLinks';
import { Screen } from '../../ui/Screen';
import { SideIcon } from '../../ui/SideIcon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { OfferCard } from './OfferCard';
import { useRestore } from './useBilling';

const CONTENTS = [
  { icon: MessageCircle, text: 'An AI guide that remembers' },
  { icon: Sunrise, text: 'Mood patterns in plain words' },
  { icon: Route, text: 'A Journey of short lessons' },
  { icon: Compass, text: 'A Compass for what you value' },
  { icon: LockKeyhole, text: 'A Vault that only you can read' },
];

type Props = {
  title?: string;
  /** For a paywall that has neither a Back button nor tabs to leave by. */
  onDecline?(): void;
  children?: ReactNode;
};

export function Paywall({ title = 'All of Self Care', onDecline, children }: Props) {
  const restore = useRestore();

  return (
    <Screen
      hasRings
      leading={onDecline && <Button label="Not now" variant="link" onPress={onDecline} />}
      title={title}
      hint="Help is always free, and so is reading what you have saved."
    >
      <Stack gap={12}>
        {CONTENTS.map(({ icon, text }) => (
          <Row key={text}>
            <SideIcon icon={icon} color="primary" />
            <Text>{text}</Text>
          </Row>
        ))}
      </Stack>
      <OfferCard />
      <Stack gap={0}>
        <Button
          label="Restore a purchase"
          variant="link"
          isBusy={restore.isPending}
          onPress={restore.mutate}
        />
        <LegalLinks />
      </Stack>
      {children}
    </Screen>
  );
}
