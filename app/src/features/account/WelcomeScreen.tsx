import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePreferences } from '../../preferences';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { EmergencyRow, FirstLineRows } from '../crisis/lines/Numbers';
import { RegionRow } from '../crisis/lines/RegionRow';

/** Raise this when either agreement's meaning changes. It is stored with each acceptance. */
const WORDING = 1;

export function WelcomeScreen() {
  const { clock } = useServices();
  const navigation = useNavigation();
  const { changePreferences } = usePreferences();
  const [acceptsDisclaimer, setAcceptsDisclaimer] = useState(false);
  const [acceptsHealthData, setAcceptsHealthData] = useState(false);

  const agree = useMutation({
    mutationFn() {
      const agreement = { agreedAt: clock.now().toISOString(), wording: WORDING };
      return changePreferences({ agreements: { disclaimer: agreement, healthData: agreement } });
    },
  });

  return (
    <Screen
      hasRings
      leading={<Text variant="heading">Self Care</Text>}
      title="A steady place for the hard days."
      hint="Notice your moods, talk things through and keep a private journal. No ads and no tracking."
    >
      <Section
        title="Not for emergencies"
        hint="This app is not a medical device and not a substitute for care. If you may be in danger, please reach a person now."
      >
        <List>
          <EmergencyRow />
          <FirstLineRows />
          <RegionRow onPress={() => navigation.navigate('Region')} />
        </List>
      </Section>
      <Stack gap={0}>
        <Checkbox
          label="I am 18 or over, and I understand that this app is not medical care and not for emergencies."
          isChecked={acceptsDisclaimer}
          onChange={setAcceptsDisclaimer}
        />
        <Checkbox
          label="I agree to Self Care storing the health data I enter, such as moods and notes, so that the app can work."
          isChecked={acceptsHealthData}
          onChange={setAcceptsHealthData}
        />
      </Stack>
      <Button
        label="Agree and continue"
        disabled={!acceptsDisclaimer || !acceptsHealthData}
        onPress={agree.mutate}
      />
    </Screen>
  );
}
