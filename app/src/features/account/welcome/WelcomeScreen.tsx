import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePreferences } from '../../../preferences';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Checkbox } from '../../../ui/Checkbox';
import { FooterHint } from '../../../ui/FooterHint';
import { LegalLinks } from '../../../ui/LegalLinks';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { useIsShort } from '../../../ui/useRoom';
import { EmergencyCard } from './EmergencyCard';

/** Raise this when either agreement's meaning changes. It is stored with each acceptance. */
const WORDING = 1;

export function WelcomeScreen() {
  const { clock } = useServices();
  const { changePreferences } = usePreferences();
  const mayHideBoxes = useIsShort();
  const isLargeText = useIsLargeText();
  const [acceptsDisclaimer, setAcceptsDisclaimer] = useState(false);
  const [acceptsHealthData, setAcceptsHealthData] = useState(false);

  const agree = useMutation({
    mutationFn() {
      const agreement = { agreedAt: clock.now().toISOString(), wording: WORDING };
      return changePreferences({ agreements: { disclaimer: agreement, healthData: agreement } });
    },
  });

  const acceptsBoth = acceptsDisclaimer && acceptsHealthData;
  const agreeButton = (
    <Button label="Agree and continue" disabled={!acceptsBoth} onPress={agree.mutate} />
  );
  const footer = (
    <>
      {mayHideBoxes && !acceptsBoth && <FooterHint text="There are two boxes to tick first." />}
      {agreeButton}
    </>
  );

  return (
    <Screen
      hasRings
      leading={<Text variant="heading">Self Care</Text>}
      title="A steady place for the hard days."
      hint="Notice your moods, talk things through and keep a private journal. No ads, no tracking."
      footer={!isLargeText && footer}
    >
      <Stack gap={8}>
        <EmergencyCard />
        <Stack gap={0}>
          <Checkbox
            label="I am 18 or over, and I understand that this is not medical or emergency care."
            isChecked={acceptsDisclaimer}
            onChange={setAcceptsDisclaimer}
          />
          <Checkbox
            label="I agree to Self Care storing the health data I enter, such as moods and notes, so that the app can work."
            isChecked={acceptsHealthData}
            onChange={setAcceptsHealthData}
          />
          {isLargeText && agreeButton}
          <LegalLinks />
        </Stack>
      </Stack>
    </Screen>
  );
}
