import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { BackButton } from '../../ui/BackButton';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { useSystemBack } from '../../ui/useSystemBack';

type Props = { onBack?(): void; onClose(): void; children: ReactNode };

export function HelpPage({ onBack, onClose, children }: Props) {
  useSystemBack(onBack ?? onClose);
  return (
    <Page
      leading={onBack ? <BackButton onPress={onBack} /> : <Text variant="heading">Help</Text>}
      trailing={<Button label="Close" icon={X} variant="link" tone="textMuted" onPress={onClose} />}
    >
      {children}
    </Page>
  );
}
