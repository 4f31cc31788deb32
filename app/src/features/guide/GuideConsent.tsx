import Bookmark from 'lucide-react-native/icons/bookmark';
import Bot from 'lucide-react-native/icons/bot';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Points } from '../../ui/Points';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useSaveSetting } from '../../useSettings';

/** Raise this when the meaning of the text below changes. It is stored with the consent. */
const WORDING = 1;

export function GuideConsent({ provider, children }: { provider: string; children: ReactNode }) {
  const { clock } = useServices();
  const saveSetting = useSaveSetting();

  const points = [
    {
      icon: Bot,
      title: 'It is an AI',
      text: 'It is not a person or a therapist, and it can be wrong. It doesn’t diagnose, can’t help in an emergency, and is not suitable for under-18s.',
    },
    {
      icon: Send,
      title: 'What is sent, and to whom',
      text: `Your last 20 messages, the guide’s memory and your local time go through our server to ${provider}.`,
    },
    {
      icon: Bookmark,
      title: 'What is kept',
      text: 'Conversations and memory are stored encrypted on our server, with a key that we hold. You can delete either.',
    },
    {
      icon: LockKeyhole,
      title: 'What it never sees',
      text: 'Nothing from your Vault is ever sent.',
    },
  ];

  function agree(): void {
    const value = { agreedAt: clock.now().toISOString(), wording: WORDING, provider };
    saveSetting({ name: 'guideConsent', value });
  }

  return (
    <Screen hasRings title="Before you meet the guide">
      <Points points={points} />
      <Stack gap={12}>
        <Button label="Agree and start" onPress={agree} />
        <Text variant="caption" color="textMuted" align="center">
          You can withdraw this in Settings. The rest of the app works without it.
        </Text>
      </Stack>
      {children}
    </Screen>
  );
}
