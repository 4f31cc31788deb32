import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { Stack } from '../../../ui/Stack';
import { Title } from '../../../ui/Title';
import { EmergencyRow, FirstLineRows, OtherLineRows } from '../lines/Numbers';
import { ContactRows, OwnPlan } from '../PersonalHelp';

function PeopleToCall({ title }: { title: string }) {
  return (
    <Section title={title}>
      <List>
        <ContactRows />
        <FirstLineRows />
        <OtherLineRows />
        <EmergencyRow />
      </List>
    </Section>
  );
}

export function Tier0({ onClose }: { onClose(): void }) {
  return (
    <>
      <Title
        text="Good to hear you’re safe."
        hint="Come back whenever you want. It never has to be an emergency."
      />
      <Button label="Done" onPress={onClose} />
      <PeopleToCall title="If things change" />
    </>
  );
}

type Tier1Props = { onGround(): void; onOpenGuide?(): void };

export function Tier1({ onGround, onOpenGuide }: Tier1Props) {
  return (
    <>
      <Title
        text="This sounds like a hard moment."
        hint="Nothing has to be solved right now. Start with the next two minutes."
      />
      <Stack gap={12}>
        <Button label="Start a grounding Moment" onPress={onGround} />
        {onOpenGuide && (
          <Button label="Talk to the guide" variant="outlined" onPress={onOpenGuide} />
        )}
      </Stack>
      <PeopleToCall title="If a voice would help" />
      <OwnPlan />
    </>
  );
}
