import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';
import { useReach } from '../../../reach/useReach';
import { ErrorText } from '../../../ui/ErrorText';
import { Icon } from '../../../ui/Icon';
import { List } from '../../../ui/List';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { Title } from '../../../ui/Title';
import { radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { FirstLineRows, OtherLineRows } from '../lines/Numbers';
import { useRegion } from '../lines/useRegion';
import { ContactRows, OwnPlan } from '../PersonalHelp';

function EmergencyButton() {
  const region = useRegion();
  const reach = useReach();
  const colors = useColors();

  if (!region) {
    return (
      <Text variant="title" color="care">
        Call your local emergency number now.
      </Text>
    );
  }
  return (
    <Stack gap={8}>
      <Touchable
        onPress={() => reach.call(region.emergency)}
        style={[styles.call, { backgroundColor: colors.care }]}
      >
        <Icon icon={Phone} color="onFill" size={32} />
        <Text variant="title" role="none" color="onFill">
          Call {region.emergency}
        </Text>
      </Touchable>
      {reach.failure && <ErrorText text={reach.failure} align="center" />}
    </Stack>
  );
}

export function Tier3() {
  return (
    <>
      <Title text="Let’s get you help right now." />
      <EmergencyButton />
      <Text>
        Go to where another person is, or ask someone to come to you. Move away from anything that
        could hurt you.
      </Text>
      <List>
        <ContactRows />
        <FirstLineRows />
        <OtherLineRows />
      </List>
      <OwnPlan />
    </>
  );
}

const styles = StyleSheet.create({
  call: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    minHeight: 88,
    padding: 16,
    borderRadius: radius.round,
  },
});
