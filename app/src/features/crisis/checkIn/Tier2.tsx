import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { List } from '../../../ui/List';
import { Text } from '../../../ui/Text';
import { Title } from '../../../ui/Title';
import { EmergencyRow, FirstLineRows, OtherLineRows } from '../lines/Numbers';
import { ContactRows, OwnPlan } from '../PersonalHelp';

type Props = { hasAcknowledged: boolean; onAcknowledge(): void; onOpenGuide?(): void };

export function Tier2({ hasAcknowledged, onAcknowledge, onOpenGuide }: Props) {
  return (
    <>
      <Title text="Please talk to someone now." />
      <List>
        <FirstLineRows />
      </List>
      <Text>The people on these lines hear this every day. You don’t need the right words.</Text>
      <List>
        <OtherLineRows />
        <EmergencyRow />
        <ContactRows />
      </List>
      <Card tone="tint">
        <Text variant="heading">Tell two people</Text>
        <Text>
          Tell someone you trust today. You could say, “I’m having a very hard time, and I don’t
          want to be on my own with it.”
        </Text>
        <Text>Then tell a doctor or therapist, as soon as you can reach one.</Text>
      </Card>
      {!hasAcknowledged && (
        <Button label="I’ve seen these numbers" variant="outlined" onPress={onAcknowledge} />
      )}
      {hasAcknowledged && onOpenGuide && (
        <Button label="Talk to the guide" variant="outlined" onPress={onOpenGuide} />
      )}
      <OwnPlan />
    </>
  );
}
