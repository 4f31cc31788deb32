import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Points } from '../../ui/Points';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useSaveSetting } from '../../useSettings';
import { consentPoints } from './consentPoints';
import { CONSENT_WORDING } from './consentWording';

export function GuideConsent({ provider, children }: { provider: string; children: ReactNode }) {
  const { clock } = useServices();
  const saveSetting = useSaveSetting();

  function agree(): void {
    const value = { agreedAt: clock.now().toISOString(), wording: CONSENT_WORDING, provider };
    saveSetting({ name: 'guideConsent', value });
  }

  return (
    <Screen hasRings title="Before you meet the guide">
      <Points points={consentPoints(provider)} />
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
